export function PendingSeriesList(): null {
  return null;
}
