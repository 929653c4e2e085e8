import type { LucideIcon } from 'lucide-react-native';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import type { Option } from '../../components/inputs/option';
import { ListRow } from '../../components/lists/ListRow';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { usePreferences } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';

interface ChoiceRowProps<TValue extends string> {
  icon: LucideIcon;
  title: string;
  options: Option<TValue>[];
  value: TValue;
  onSelect: (value: TValue) => void;
}

function ChoiceRow<TValue extends string>({
  icon,
  ...sheetProps
}: ChoiceRowProps<TValue>): JSX.Element {
  const { title, options, value } = sheetProps;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...sheetProps}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function PreferenceRows(): JSX.Element {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const save = useAction(updatePreferences);
  return (
    <>
      <ChoiceRow
        icon={Moon}
        title={t('settings.appearance.title')}
        options={(['dark', 'light', 'system'] as const).map(value => ({
          value,
          label: t(`settings.appearance.${value}`),
        }))}
        value={preferences.appearance}
        onSelect={appearance => save.run({ appearance })}
      />
      <ChoiceRow
        icon={Languages}
        title={t('settings.language.title')}
        options={(['en', 'es', 'system'] as const).map(value => ({
          value,
          label: t(`settings.language.${value}`),
        }))}
        value={preferences.language}
        onSelect={language => save.run({ language })}
      />
      <ErrorNotice message={save.errorMessage} />
    </>
  );
}
