import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { Avatar } from '../indicators/Avatar';
import { Typography } from '../text/Typography';

export interface MemberHeaderProps {
  name: string;
  title: string;
  subtitle: string;
  subtitleAction?: { label: string; onPress: () => void };
  isRingActive: boolean;
  trailing?: ReactNode;
}

export function MemberHeader({
  name,
  title,
  subtitle,
  subtitleAction,
  isRingActive,
  trailing,
}: MemberHeaderProps): JSX.Element {
  const titleText = (
    <Typography variant="bodyStrong" numberOfLines={1}>
      {title}
    </Typography>
  );
  const subtitleText = (
    <Typography
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      style={styles.subtitle}
    >
      {subtitle}
    </Typography>
  );

  return (
    <View style={styles.header}>
      <Avatar name={name} isRingActive={isRingActive} />
      {subtitleAction ? (
        // Both lines are pressable, because the action's text alone is too small a target.
        <Touchable
          aria-label={subtitleAction.label}
          accessibilityHint={subtitle}
          onPress={subtitleAction.onPress}
          style={styles.texts}
        >
          {titleText}
          <View style={styles.subtitleRow}>
            {subtitleText}
            <Typography variant="caption" color="textSecondary">
              ·
            </Typography>
            <Typography
              variant="label"
              color="success"
              numberOfLines={1}
              style={styles.action}
            >
              {subtitleAction.label}
            </Typography>
          </View>
        </Touchable>
      ) : (
        <View accessible style={styles.texts}>
          {titleText}
          {subtitleText}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, justifyContent: 'center' },
  subtitleRow: { flexDirection: 'row', gap: spacing.xs },
  subtitle: { flexShrink: 1 },
  action: { flexShrink: 0 },
});
