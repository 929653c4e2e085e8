import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { Typography } from '../text/Typography';

export interface PeriodSwitcherProps {
  label: string;
  previousLabel: string;
  nextLabel: string;
  onPrevious: () => void;
  /** Omit to disable the next period. */
  onNext?: () => void;
}

export function PeriodSwitcher({
  label,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
}: PeriodSwitcherProps): JSX.Element {
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={previousLabel}
        onPress={onPrevious}
        style={styles.side}
      >
        <Icon icon={ChevronLeft} size={18} color="textSecondary" />
        <Typography
          variant="paragraph"
          color="textSecondary"
          numberOfLines={1}
          style={styles.sideLabel}
        >
          {previousLabel}
        </Typography>
      </Touchable>
      <Typography
        role="heading"
        aria-level={2}
        aria-live="polite"
        variant="title"
        color="success"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {label}
      </Typography>
      <Touchable
        aria-label={nextLabel}
        disabled={!onNext}
        onPress={onNext}
        style={[styles.side, styles.next, !onNext && styles.disabled]}
      >
        <Typography
          variant="paragraph"
          color="textSecondary"
          numberOfLines={1}
          style={styles.sideLabel}
        >
          {nextLabel}
        </Typography>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  next: { justifyContent: 'flex-end' },
  sideLabel: { flexShrink: 1 },
  label: { maxWidth: '62%', fontSize: 20, lineHeight: 28 },
  disabled: { opacity: 0.35 },
});
