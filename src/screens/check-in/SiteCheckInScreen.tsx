export function SiteCheckInScreen(): null {
  return null;
}
