export function SetupList(): null {
  return null;
}
