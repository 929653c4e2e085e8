import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/indicators/Avatar';
import { Typography } from '../../components/text/Typography';
import { spacing } from '../../themes/tokens';

export interface ProfileHeaderProps {
  name: string;
  detail: string;
  isRingActive?: boolean;
  children?: ReactNode;
}

export function ProfileHeader({
  name,
  detail,
  isRingActive,
  children,
}: ProfileHeaderProps): JSX.Element {
  return (
    <View style={styles.header}>
      <Avatar name={name} size="large" isRingActive={isRingActive} />
      <Typography
        variant="title"
        role="heading"
        align="center"
        style={styles.name}
      >
        {name}
      </Typography>
      <Typography
        variant="caption"
        color="textSecondary"
        align="center"
        style={styles.detail}
      >
        {detail}
      </Typography>
      {children ? <View style={styles.extra}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingTop: spacing.lg },
  name: { alignSelf: 'stretch', marginTop: spacing.md },
  detail: { alignSelf: 'stretch' },
  extra: { marginTop: spacing.sm },
});
