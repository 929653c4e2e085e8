/** For a label that starts with a weekday or a month, which Spanish writes in lower case. */
export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
