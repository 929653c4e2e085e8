import { Fragment, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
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
      <Touchable onPress={onPress} style={styles.cell}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible style={styles.cell}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 0 },
  cell: { flex: 1, paddingHorizontal: spacing.xs },
});
