import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../themes/theme';
import { radii, spacing } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';

export interface PageDotsProps {
  pageCount: number;
  pageIndex: number;
  onSelect: (index: number) => void;
}

/** One button that advances cyclically, so that paging is possible without a swipe. */
export function PageDots({
  pageCount,
  pageIndex,
  onSelect,
}: PageDotsProps): JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('common.photoPosition', {
        position: pageIndex + 1,
        total: pageCount,
      })}
      accessibilityHint={t('common.nextPhotoHint')}
      onPress={() => onSelect((pageIndex + 1) % pageCount)}
      style={styles.target}
    >
      <View style={[styles.dots, { backgroundColor: colors.overlay }]}>
        {Array.from({ length: pageCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index === pageIndex ? styles.current : styles.other,
              { backgroundColor: colors.onOverlay },
            ]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  dots: {
    flexDirection: 'row',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  dot: { height: 6, borderRadius: radii.pill },
  current: { width: 18 },
  other: { width: 6, opacity: 0.5 },
});
