import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/icons/Icon';
import { Typography } from '../../components/text/Typography';
import { useTheme, type Tone } from '../../themes/theme';
import { sizes } from '../../themes/tokens';
import { formatLocalDate } from '../../utils/wall-clock';
import type { RosterEntry } from './roster';

const STATE_TONES: Record<RosterEntry['state'], Tone> = {
  past: 'neutral',
  upcoming: 'success',
  needsCover: 'danger',
  planned: 'success',
};

// Seven cells share the width of the phone.
export const MAX_CELL_FONT_SCALE = 1.15;

export interface RosterCellProps {
  memberName: string;
  date: string;
  entries: RosterEntry[];
  onOpen: (entry: RosterEntry) => void;
  /** Omit when no shift can be added on `date`. */
  onAdd?: () => void;
}

export function RosterCell({
  memberName: name,
  date,
  entries,
  onOpen,
  onAdd,
}: RosterCellProps): JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dateText = formatLocalDate(date);

  return (
    <View style={styles.cell}>
      {entries.map(entry => {
        const tone = STATE_TONES[entry.state];
        const period = t('shifts.period', {
          start: entry.startTime,
          end: entry.endTime,
        });
        const appearance =
          entry.state === 'planned'
            ? [styles.planned, { borderColor: colors[tone] }]
            : { backgroundColor: colors[`${tone}Tint`] };
        return (
          <Touchable
            key={entry.id}
            aria-label={t('shifts.week.cell', { name, date: dateText, period })}
            onPress={() => onOpen(entry)}
          >
            <View style={[styles.tile, appearance]}>
              <Typography
                variant="chip"
                color={tone}
                maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              >
                {entry.startTime}
              </Typography>
              <Typography
                variant="footnote"
                color={tone}
                maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              >
                {entry.endTime}
              </Typography>
            </View>
          </Touchable>
        );
      })}
      {entries.length === 0 && onAdd && (
        <Touchable
          aria-label={t('shifts.week.addFor', { name, date: dateText })}
          onPress={onAdd}
        >
          <View
            style={[styles.tile, styles.empty, { borderColor: colors.divider }]}
          >
            <Icon icon={Plus} size={14} color="outline" />
          </View>
        </Touchable>
      )}
      {entries.length === 0 && !onAdd && (
        <View
          style={[styles.tile, styles.empty, { borderColor: colors.divider }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, gap: 3 },
  tile: {
    minHeight: sizes.touchTarget,
    marginHorizontal: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
  },
  planned: { borderWidth: 1, borderStyle: 'dashed' },
  empty: { borderWidth: 1 },
});
