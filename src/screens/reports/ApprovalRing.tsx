import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Typography } from '../../components/text/Typography';
import { useTheme } from '../../themes/theme';
import { formatPercent } from './report-figures';

export interface ApprovalRingProps {
  percent: number | null;
}

const DIAMETER = 108;
const STROKE_WIDTH = 10;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

export function ApprovalRing({ percent }: ApprovalRingProps): JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = formatPercent(t, percent);
  const label =
    percent === null
      ? t('reports.figures.nothingReviewed')
      : t('reports.figures.approvalLabel', { percent: text });

  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <Svg width={DIAMETER} height={DIAMETER} style={styles.drawing}>
        <Circle {...CIRCLE} stroke={colors.divider} />
        {percent ? (
          <Circle
            {...CIRCLE}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
          />
        ) : null}
      </Svg>
      <Typography variant="title" maxFontSizeMultiplier={1.1}>
        {text}
      </Typography>
      <Typography
        variant="footnote"
        color="textSecondary"
        maxFontSizeMultiplier={1.1}
      >
        {t('reports.figures.approval')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // A circle's stroke starts at 3 o'clock; the rotation moves it to the top.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
