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
      </View>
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
          {actionLabel ? (
            <Typography variant="label" align="right" style={styles.action}>
              {actionLabel}
            </Typography>
          ) : null}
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
  action: { maxWidth: '32%' },
});
