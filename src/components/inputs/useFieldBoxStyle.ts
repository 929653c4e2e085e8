import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../themes/theme';
import { radii, sizes, spacing } from '../../themes/tokens';

export const FIELD_BORDER_WIDTH = 2;

interface FieldState {
  hasError: boolean;
  isFocused?: boolean;
}

export function useFieldBoxStyle({
  hasError,
  isFocused = false,
}: FieldState): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.success : colors.field;
  return [
    styles.box,
    {
      backgroundColor: colors.field,
      borderColor: hasError ? colors.danger : validBorderColor,
    },
  ];
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderWidth: FIELD_BORDER_WIDTH,
    borderRadius: radii.card,
  },
});
