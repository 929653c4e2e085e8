import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../themes/theme';
import { radii, spacing } from '../../themes/tokens';
import { Typography } from '../text/Typography';
import { Avatar, AVATAR_METRICS } from './Avatar';

export interface AvatarGroupProps {
  people: readonly { id: string; name: string; isRingActive: boolean }[];
}

const MAX_CIRCLE_COUNT = 4;

export function AvatarGroup({ people }: AvatarGroupProps): JSX.Element | null {
  const { colors } = useTheme();
  if (people.length === 0) {
    return null;
  }
  const visiblePeople =
    people.length > MAX_CIRCLE_COUNT
      ? people.slice(0, MAX_CIRCLE_COUNT - 1)
      : people;
  const hiddenCount = people.length - visiblePeople.length;
  return (
    <View
      accessible
      role="img"
      aria-label={people.map(person => person.name).join(', ')}
      style={styles.group}
    >
      {visiblePeople.map(({ id, name, isRingActive }) => (
        <View key={id} style={styles.overlap}>
          <Avatar name={name} size="small" isRingActive={isRingActive} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View
          style={[
            styles.overlap,
            styles.remainder,
            { backgroundColor: colors.selected },
          ]}
        >
          <Typography
            variant="tab"
            allowFontScaling={false}
          >{`+${hiddenCount}`}</Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingLeft: spacing.xs },
  overlap: { marginLeft: -spacing.xs },
  remainder: {
    width: AVATAR_METRICS.small.diameter,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
