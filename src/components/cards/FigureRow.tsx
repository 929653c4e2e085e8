import { Fragment, type JSX } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Tone } from '../../themes/theme';
import { spacing } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { Divider } from '../layout/Divider';
import { Typography } from '../text/Typography';
import { Card } from './Card';

export interface Figure {
  value: string | number;
  label: string;
  caption?: string;
  tone?: Tone;
  onPress?: () => void;
}

export interface FigureRowProps {
  figures: readonly Figure[];
}

/** Above this scale, cell widths follow their text so that words do not break. */
const MAX_EQUAL_WIDTH_FONT_SCALE = 1.1;

export function FigureRow({ figures }: FigureRowProps): JSX.Element {
  const hasCaptions = figures.some(figure => figure.caption);
  return (
    <Card contentStyle={styles.row}>
      {figures.map((figure, index) => (
        <Fragment key={figure.label}>
          {index > 0 && <Divider isVertical />}
          <FigureCell figure={figure} isLabelFirst={hasCaptions} />
        </Fragment>
      ))}
    </Card>
  );
}

interface FigureCellProps {
  figure: Figure;
  isLabelFirst: boolean;
}

function FigureCell({ figure, isLabelFirst }: FigureCellProps): JSX.Element {
  const { value, label, caption, tone, onPress } = figure;
  const { fontScale } = useWindowDimensions();
  const cellStyle = [
    styles.cell,
    fontScale <= MAX_EQUAL_WIDTH_FONT_SCALE && styles.equalWidth,
  ];
  const textBelow = isLabelFirst ? caption : label;
  const content = (
    <>
      {isLabelFirst && (
        <Typography variant="footnote" color="textSecondary" align="center">
          {label}
        </Typography>
      )}
      <Typography
        variant={isLabelFirst ? 'heading' : 'title'}
        color={tone}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Typography>
      {textBelow ? (
        <Typography variant="footnote" color="textSecondary" align="center">
          {textBelow}
        </Typography>
      ) : null}
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={cellStyle}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible style={cellStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 0 },
  cell: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  equalWidth: { flexBasis: 0 },
});
