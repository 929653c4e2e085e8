import type { Option } from '../../components/inputs/option';
import { moment } from '../../utils/dates';

/** Every country's zones, after `preferredZones`. The server knows all of these names. */
export function listTimeZoneOptions(preferredZones: string[]): Option[] {
  const countryZones = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set([...preferredZones, ...countryZones.sort()])].map(
    zone => ({
      value: zone,
      label: zone.replace(/_/g, ' '),
    }),
  );
}
