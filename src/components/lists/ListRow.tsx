import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../themes/theme';
import { spacing } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { Typography } from '../text/Typography';

export interface ListRowProps {
  icon?: LucideIcon;
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  value?: string;
  /** A non-interactive element after the value, such as a Chip. */
  trailing?: ReactNode;
  onPress?: () => void;
  tone?: Tone;
}

export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  onPress,
  tone,
}: ListRowProps): JSX.Element {
  const content = (
    <>
      {icon && <Icon icon={icon} color={tone} />}
      {leading}
      <View style={[styles.body, !subtitle && styles.wrap]}>
        <View style={styles.texts}>
          <Typography color={tone} numberOfLines={2}>
            {title}
          </Typography>
          {subtitle ? (
            <Typography variant="caption" color="textSecondary">
              {subtitle}
            </Typography>
          ) : null}
        </View>
        {value ? (
          <Typography
            variant="paragraph"
            color="textSecondary"
            numberOfLines={2}
            style={subtitle ? styles.narrowValue : styles.value}
          >
            {value}
          </Typography>
        ) : null}
      </View>
      {trailing ? <View>{trailing}</View> : null}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.sm,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  // A value that does not fit beside the title moves below it.
  wrap: { flexWrap: 'wrap' },
  texts: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
  narrowValue: { flexShrink: 0, maxWidth: '45%', textAlign: 'right' },
});
