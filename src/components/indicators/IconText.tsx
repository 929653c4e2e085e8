import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../themes/theme';
import { Icon } from '../icons/Icon';
import { Typography } from '../text/Typography';

export interface IconTextProps {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
}

export function IconText({
  icon,
  text,
  tone = 'neutral',
}: IconTextProps): JSX.Element {
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={16} color={tone} />
      <Typography variant="caption" color={tone} style={styles.text}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
});
