import type { LucideIcon } from 'lucide-react-native';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../themes/theme';
import { radii, sizes, spacing } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { Badge } from '../indicators/Badge';
import { Typography } from '../text/Typography';
import { TabBarBackground } from './TabBarBackground';

export interface TabItem<TKey extends string = string> {
  key: TKey;
  label: string;
  icon: LucideIcon;
  badgeCount?: number;
}

export interface TabBarProps<TKey extends string> {
  tabs: readonly TabItem<TKey>[];
  activeKey: TKey;
  onSelect: (key: TKey) => void;
  /** Replaces the icon of the tab with `key`. `label` is the text on the disc: "In" or "Out". */
  disc?: { key: TKey; label: string; isCheckedIn: boolean };
}

const BAR_HEIGHT = 58;
const DISC_DIAMETER = 72;

export function TabBar<TKey extends string>({
  tabs,
  activeKey,
  onSelect,
  disc,
}: TabBarProps<TKey>): JSX.Element {
  const { t } = useTranslation();
  const safeArea = useSafeAreaInsets();
  const [width, setWidth] = useState(0);
  const [discCenterX, setDiscCenterX] = useState<number | null>(null);
  const bottomPadding = Math.max(safeArea.bottom, spacing.xs);

  return (
    // The bounds include the overhang, because Android ignores touches outside a parent view.
    <View
      role="tablist"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.bar, { paddingBottom: bottomPadding }]}
    >
      <TabBarBackground
        width={width}
        height={BAR_HEIGHT + bottomPadding}
        notchCenterX={disc ? discCenterX : null}
      />
      {tabs.map(({ key, label, icon, badgeCount = 0 }) => {
        const isActive = key === activeKey;
        const color = isActive ? 'success' : 'textSecondary';
        const hasDisc = key === disc?.key;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isActive}
            aria-label={
              badgeCount > 0
                ? t('common.tabWithBadge', { label, count: badgeCount })
                : label
            }
            onPress={() => onSelect(key)}
            onLayout={
              hasDisc
                ? ({ nativeEvent: { layout } }) =>
                    setDiscCenterX(layout.x + layout.width / 2)
                : undefined
            }
            style={[styles.tab, hasDisc && styles.discTab]}
          >
            {hasDisc ? (
              <Disc label={disc.label} isCheckedIn={disc.isCheckedIn} />
            ) : (
              <View>
                <Icon icon={icon} size={24} color={color} />
                <View style={styles.badge}>
                  <Badge count={badgeCount} />
                </View>
              </View>
            )}
            <Typography
              variant="tab"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

interface DiscProps {
  label: string;
  isCheckedIn: boolean;
}

function Disc({ label, isCheckedIn }: DiscProps): JSX.Element {
  const { colors } = useTheme();
  const fill = isCheckedIn ? colors.discCheckedIn : colors.accent;
  return (
    <View style={[styles.discHalo, { backgroundColor: colors.background }]}>
      <View style={[styles.discRing, { borderColor: fill }]}>
        <View style={[styles.discFace, { backgroundColor: fill }]}>
          <Typography
            variant={label.length > 4 ? 'label' : 'bodyStrong'}
            color="onAccent"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {label}
          </Typography>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: -sizes.discOverhang,
    paddingTop: sizes.discOverhang,
    paddingHorizontal: spacing.xs,
    pointerEvents: 'box-none',
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    height: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingBottom: spacing.xs,
    paddingHorizontal: 2,
  },
  discTab: {
    flexShrink: 0,
    height: BAR_HEIGHT + sizes.discOverhang,
    marginTop: -sizes.discOverhang,
  },
  label: { maxWidth: '100%' },
  badge: {
    position: 'absolute',
    top: -6,
    left: 16,
    width: 36,
    alignItems: 'flex-start',
  },
  discHalo: {
    width: DISC_DIAMETER,
    height: DISC_DIAMETER,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
  discRing: { flex: 1, padding: 2.5, borderWidth: 1, borderRadius: radii.pill },
  discFace: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
