import type { JSX, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme, type Tone } from '../../themes/theme';
import { radii, spacing } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';

export interface CardProps {
  children: ReactNode;
  stripeTone?: Tone;
  onPress?: () => void;
  /** A control beside the pressable area. */
  trailing?: ReactNode;
  /** Overrides the padding or the layout around `children`. */
  contentStyle?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  stripeTone,
  onPress,
  trailing,
  contentStyle,
}: CardProps): JSX.Element {
  const { colors, isDark } = useTheme();
  return (
    <View
      style={[
        styles.card,
        !isDark && styles.bordered,
        { backgroundColor: colors.card, borderColor: colors.cardBorder },
      ]}
    >
      {stripeTone && (
        <View
          style={[
            styles.stripe,
            {
              backgroundColor:
                stripeTone === 'neutral' ? colors.outline : colors[stripeTone],
            },
          ]}
        />
      )}
      {onPress ? (
        <Touchable onPress={onPress} style={[styles.content, contentStyle]}>
          {children}
        </Touchable>
      ) : (
        <View style={[styles.content, contentStyle]}>{children}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: radii.card, overflow: 'hidden' },
  bordered: { borderWidth: 1 },
  stripe: { width: 6 },
  content: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
  },
  trailing: { justifyContent: 'center', paddingRight: spacing.md },
});
