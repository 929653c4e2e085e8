import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../themes/theme';
import { radii, spacing } from '../../themes/tokens';
import { Icon } from '../icons/Icon';
import { Typography } from '../text/Typography';
import { Touchable } from './Touchable';

export interface FilterButtonProps {
  label: string;
  onPress: () => void;
  isActive?: boolean;
}

export function FilterButton({
  label,
  onPress,
  isActive = false,
}: FilterButtonProps): JSX.Element {
  const { colors } = useTheme();
  const contentColor = isActive ? 'success' : 'text';
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.pill,
          { backgroundColor: isActive ? colors.successTint : colors.surface },
        ]}
      >
        <Typography
          variant="label"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Typography>
        <Icon icon={ChevronDown} size={16} color={contentColor} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, maxWidth: 220, justifyContent: 'center' },
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
