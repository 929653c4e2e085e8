import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/tokens';
import { Button } from '../buttons/Button';
import {
  Illustration,
  type IllustrationName,
} from '../illustrations/Illustration';
import { Typography } from '../text/Typography';

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  actionLabel?: string;
  actionIcon?: LucideIcon;
  onAction?: () => void;
}

export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
}: EmptyStateProps): JSX.Element {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <Typography
        role="heading"
        aria-level={2}
        variant="title"
        align="center"
        style={styles.title}
      >
        {title}
      </Typography>
      <Typography variant="paragraph" color="textSecondary" align="center">
        {message}
      </Typography>
      {actionLabel && onAction ? (
        <Button
          label={actionLabel}
          icon={actionIcon}
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 6,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
    paddingHorizontal: spacing.xxl,
  },
  title: { marginTop: spacing.lg },
  action: { marginTop: spacing.xl },
});
