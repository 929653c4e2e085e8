export function SitesScreen(): null {
  return null;
}
