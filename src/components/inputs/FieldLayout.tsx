import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/tokens';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Typography } from '../text/Typography';

export interface FieldLayoutProps {
  label?: string;
  counter?: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** Lays out the label, the counter and the error or hint around a control. */
export function FieldLayout({
  label,
  counter,
  error,
  hint,
  children,
}: FieldLayoutProps): JSX.Element {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {label || counter ? (
        <View style={styles.labelRow}>
          <Typography
            variant="label"
            color="textSecondary"
            style={styles.label}
          >
            {label}
          </Typography>
          {counter ? (
            <Typography variant="caption" color="textSecondary">
              {counter}
            </Typography>
          ) : null}
        </View>
      ) : null}
      {children}
      {error ? (
        <Typography role="alert" variant="caption" color="danger">
          {error}
        </Typography>
      ) : null}
      {hint && !error ? (
        <Typography variant="caption" color="textSecondary">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
