import type { JSX } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../themes/theme';
import { durationsMs, radii, sizes, spacing } from '../../themes/tokens';
import { Icon } from '../icons/Icon';
import { TONE_ICONS } from '../indicators/Notice';
import { SuccessTick } from '../motion/SuccessTick';
import { useEntranceProgress } from '../motion/useEntranceProgress';
import { Typography } from '../text/Typography';
import { useAnnouncement } from './useAnnouncement';
import type { ToastOptions } from './useToast';

/** Appears at the top, where it cannot overlap the tab bar, a footer or the keyboard. */
export function Toast({
  message,
  tone = 'success',
}: ToastOptions): JSX.Element {
  const { colors } = useTheme();
  const safeArea = useSafeAreaInsets();
  const progress = useEntranceProgress(durationsMs.short);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [-spacing.lg, 0],
  });
  useAnnouncement(message);

  return (
    <Animated.View
      style={[
        styles.container,
        {
          top: safeArea.top + spacing.xs,
          opacity: progress,
          transform: [{ translateY }],
        },
      ]}
    >
      <View
        role="alert"
        style={[
          styles.toast,
          { backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone] },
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
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  message: { flex: 1 },
});
