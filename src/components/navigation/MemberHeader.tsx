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
          <Typography variant="caption" color="textSecondary" numberOfLines={2}>
            {`${subtitle} · `}
            <Typography variant="caption" color="success">
              {subtitleAction.label}
            </Typography>
          </Typography>
        </Touchable>
      ) : (
        <View accessible style={styles.texts}>
          {titleText}
          <Typography variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Typography>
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
});
