import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Tone } from '../../themes/theme';
import { radii, spacing } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Icon } from '../icons/Icon';
import { Typography } from '../text/Typography';

export interface SyncPillProps {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

export function SyncPill({
  label,
  icon,
  tone,
  onPress,
}: SyncPillProps): JSX.Element {
  const { colors } = useTheme();
  const needsAttention = tone === 'warning' || tone === 'danger';
  useAnnouncement(needsAttention ? label : undefined);

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.pill,
          {
            backgroundColor: needsAttention
              ? colors[`${tone}Tint`]
              : colors.surface,
          },
        ]}
      >
        <Icon icon={icon} size={15} color={tone} />
        <Typography
          variant="footnote"
          color={needsAttention ? tone : 'textSecondary'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.15}
          style={styles.label}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: 132, justifyContent: 'center' },
  pill: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 2,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
