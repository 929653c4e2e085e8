import Camera from 'lucide-react-native/icons/camera';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/icons/Icon';
import { Typography } from '../../components/text/Typography';
import { useTheme } from '../../themes/theme';
import { radii, spacing } from '../../themes/tokens';

export interface CaptureTileProps {
  label: string;
  isRequired: boolean;
  onPress: () => void;
}

export function CaptureTile({
  label,
  isRequired,
  onPress,
}: CaptureTileProps): JSX.Element {
  const { colors } = useTheme();
  const color = isRequired ? 'success' : 'textSecondary';
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.tile,
        { borderColor: colors[color] },
        isRequired && { backgroundColor: colors.successTint },
      ]}
    >
      <Icon icon={Camera} size={32} color={color} />
      <Typography variant="control" color={color} align="center">
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.card,
  },
});
