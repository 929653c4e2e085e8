import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../themes/tokens';
import { IconButton } from '../buttons/IconButton';
import { Typography } from '../text/Typography';

export interface NavigationHeaderProps {
  title: string;
  onBack: () => void;
  action?: ReactNode;
}

export function NavigationHeader({
  title,
  onBack,
  action,
}: NavigationHeaderProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      </View>
      {title ? (
        <Typography
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.15}
          style={styles.title}
        >
          {title}
        </Typography>
      ) : null}
      <View style={[styles.side, styles.action]}>
        {action || <View style={styles.spacer} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  // Equal bases centre the title; a wider action takes its space from the title.
  side: {
    flexGrow: 1,
    minWidth: sizes.touchTarget + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  action: { justifyContent: 'flex-end', paddingRight: spacing.sm },
  spacer: { width: sizes.touchTarget - spacing.sm },
  title: { flexShrink: 1 },
});
