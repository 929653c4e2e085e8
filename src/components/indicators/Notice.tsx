import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Tone } from '../../themes/theme';
import { radii, sizes, spacing } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Icon } from '../icons/Icon';
import { Typography } from '../text/Typography';

export interface NoticeProps {
  tone: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  actionLabel?: string;
  onPress?: () => void;
}

// Beside a longer message, the action's label would squeeze it into a narrow column.
const MAX_SINGLE_LINE_LENGTH = 30;

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export function Notice({
  tone,
  icon = TONE_ICONS[tone],
  title,
  message,
  actionLabel,
  onPress,
}: NoticeProps): JSX.Element {
  const { colors } = useTheme();
  useAnnouncement(tone === 'neutral' ? undefined : message);

  const isActionBelow =
    Boolean(title) || message.length > MAX_SINGLE_LINE_LENGTH;
  const action =
    onPress && actionLabel ? (
      <Typography variant="label">{actionLabel}</Typography>
    ) : null;

  const content = (
    <>
      <Icon icon={icon} size={18} color={tone} />
      <View style={styles.texts}>
        {title ? (
          <Typography variant="control" color={tone}>
            {title}
          </Typography>
        ) : null}
        <Typography
          variant={title ? 'caption' : 'label'}
          color={title ? 'text' : tone}
        >
          {message}
        </Typography>
        {isActionBelow && action}
      </View>
      {!isActionBelow && action}
    </>
  );

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row}>
          {content}
          <Icon icon={ChevronRight} size={16} color={tone} />
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.card },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
});
