import X from 'lucide-react-native/icons/x';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/tokens';
import { IconButton } from '../buttons/IconButton';
import { Typography } from '../text/Typography';

export interface SheetHeaderProps {
  title: string;
  onClose: () => void;
}

export function SheetHeader({ title, onClose }: SheetHeaderProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Typography
        role="heading"
        variant="heading"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Typography>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, marginVertical: spacing.sm },
});
