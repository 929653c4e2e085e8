import type { JSX } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useTheme } from '../../themes/theme';
import { durationsMs, radii, sizes, spacing } from '../../themes/tokens';
import { Icon } from '../icons/Icon';
import { TONE_ICONS } from '../indicators/Notice';
import { SuccessTick } from '../motion/SuccessTick';
import { useEntranceProgress } from '../motion/useEntranceProgress';
import { Typography } from '../text/Typography';
import { useAnnouncement } from './useAnnouncement';
import type { ToastOptions } from './useToast';

export function Toast({
  message,
  tone = 'success',
  placement = 'bottom',
}: ToastOptions): JSX.Element {
  const { colors } = useTheme();

  const progress = useEntranceProgress(durationsMs.short);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [spacing.lg, 0],
  });
  useAnnouncement(message);

  return (
    <Animated.View
      role="alert"
      style={[
        styles.toast,
        styles[placement],
        {
          backgroundColor: colors[`${tone}Tint`],
          borderColor: colors[tone],
          boxShadow: `0 4px 16px ${colors.scrim}`,
          opacity: progress,
          transform: [{ translateY }],
        },
      ]}
    >
      {tone === 'success' ? (
        <SuccessTick size={sizes.icon} />
      ) : (
        <Icon icon={TONE_ICONS[tone]} color={tone} />
      )}
      <Typography variant="control" style={styles.message}>
        {message}
      </Typography>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The margins clear a header, and the tab bar with its disc or a footer's button.
  top: { marginTop: sizes.control + spacing.sm },
  bottom: {
    marginTop: 'auto',
    marginBottom: sizes.control + sizes.discOverhang + spacing.md,
  },
  toast: {
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
    marginHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  message: { flexShrink: 1 },
});
