import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../themes/theme';

export interface DividerProps {
  isVertical?: boolean;
}

export function Divider({ isVertical = false }: DividerProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <View
      style={[
        isVertical ? styles.vertical : styles.horizontal,
        { backgroundColor: colors.divider },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  horizontal: { height: 1, alignSelf: 'stretch' },
  vertical: { width: 1, alignSelf: 'stretch' },
});
