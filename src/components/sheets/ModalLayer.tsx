import type { JSX, ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../themes/theme';
import { radii, spacing } from '../../themes/tokens';
import { useEntranceProgress } from '../motion/useEntranceProgress';

export interface ModalLayerProps {
  label: string;
  placement: 'bottom' | 'center';
  onClose: () => void;
  children: ReactNode;
}

const SLIDE_DISTANCES = { bottom: 160, center: spacing.md } as const;

/**
 * A scrim and a panel, shown while mounted. There is no exit animation, because iOS cannot
 * present another modal or the camera while a dismissal is in progress.
 */
export function ModalLayer({
  label,
  placement,
  onClose,
  children,
}: ModalLayerProps): JSX.Element {
  const { colors, isDark } = useTheme();
  const safeArea = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCES[placement], 0],
  });
  const isAtBottom = placement === 'bottom';

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.scrim, opacity: progress },
        ]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[
            styles.fill,
            isAtBottom ? styles.bottomArea : styles.centerArea,
            { paddingTop: safeArea.top + spacing.xxl },
          ]}
        >
          <View
            aria-hidden
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isAtBottom
                ? [styles.sheet, { paddingBottom: safeArea.bottom }]
                : styles.dialog,
              {
                backgroundColor: isDark ? colors.tabBar : colors.background,
                borderColor: colors.divider,
                opacity: progress,
                transform: [{ translateY }],
              },
            ]}
          >
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottomArea: { justifyContent: 'flex-end' },
  centerArea: { justifyContent: 'center', padding: spacing.xxl },
  panel: { flexShrink: 1, width: '100%', alignSelf: 'center' },
  sheet: {
    maxWidth: 640,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
  },
  dialog: { maxWidth: 400, borderRadius: radii.sheet, borderWidth: 1 },
});
