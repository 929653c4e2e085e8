import type { JSX } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Stack, type StackProps } from './Stack';

export interface RowProps extends StackProps {
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({
  align = 'center',
  justify,
  wrap = false,
  style,
  ...stackProps
}: RowProps): JSX.Element {
  return (
    <Stack
      {...stackProps}
      style={[
        styles.row,
        { alignItems: align, justifyContent: justify },
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
