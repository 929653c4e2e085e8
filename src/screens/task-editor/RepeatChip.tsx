export function RepeatChip(_props: { seriesId: string }): null {
  return null;
}
