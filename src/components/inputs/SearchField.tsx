import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { TextField } from './TextField';

export interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  label?: string;
}

export function SearchField({
  value,
  onChangeText,
  label,
}: SearchFieldProps): JSX.Element {
  const { t } = useTranslation();

  return (
    <TextField
      label={label ?? t('common.search')}
      isLabelHidden
      role="searchbox"
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value ? (
          <IconButton
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
    />
  );
}
