import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Tone } from '../../themes/theme';
import { radii, spacing } from '../../themes/tokens';
import { Icon } from '../icons/Icon';
import { Typography } from '../text/Typography';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

const BORDER_ALPHA_HEX = '8C';

export function Chip({
  label,
  tone = 'neutral',
  icon,
}: ChipProps): JSX.Element {
  const { colors } = useTheme();
  return (
    // The outer row keeps the chip at its content width inside a column.
    <View style={styles.container}>
      <View
        style={[
          styles.chip,
          {
            backgroundColor: colors[`${tone}Tint`],
            borderColor: `${colors[tone]}${BORDER_ALPHA_HEX}`,
          },
        ]}
      >
        {icon && <Icon icon={icon} size={13} color={tone} />}
        <Typography variant="chip" color={tone} style={styles.label}>
          {label}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
