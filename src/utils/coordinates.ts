import type { Coordinates } from './distance';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const URL_NUMBER = String.raw`(-?\d+\.\d+)`;

/** In order of preference: a map link's pin comes before the centre of its view. */
const URL_PATTERNS = [
  new RegExp(`!3d${URL_NUMBER}!4d${URL_NUMBER}`),
  new RegExp(`mlat=${URL_NUMBER}&mlon=${URL_NUMBER}`),
  new RegExp(
    `(?:[@=/]|geo:)${URL_NUMBER}(?:,|%2C)(?:\\+|%20)?${URL_NUMBER}`,
    'i',
  ),
  new RegExp(`#map=\\d+/${URL_NUMBER}/${URL_NUMBER}`),
];

/** Degrees, then optional minutes and seconds. */
const ANGLE = String.raw`([-+]?${NUMBER})(?:\s*°(?:\s*(${NUMBER})\s*'(?:\s*(${NUMBER})\s*")?)?)?`;
// "O" is the Spanish letter for west.
const SUFFIXED_PAIR = new RegExp(
  String.raw`^${ANGLE}\s*([NS]?)(?:[\s,;/]+|(?<=[NS]))${ANGLE}\s*([EWO]?)$`,
);
const PREFIXED_PAIR = /^([NS])\s*(.+?)[\s,;]+([EWO])\s*(.+)$/;

function parseAngle(parts: (string | undefined)[]): number {
  const [degreesText = '', , , hemisphere = ''] = parts;
  const [degrees = 0, minutes = 0, seconds = 0] = parts
    .slice(0, 3)
    .map(part => Math.abs(Number(part?.replace(',', '.') ?? 0)));
  if (minutes >= 60 || seconds >= 60) {
    return NaN;
  }
  const isNegative = degreesText.startsWith('-') || /[SWO]/.test(hemisphere);
  return (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function parseUrl(text: string): Coordinates | null {
  const match = URL_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

function parsePair(text: string): Coordinates | null {
  const normalized = text
    .toUpperCase()
    .replace(/[()[\]]|\b(?:LAT|LNG|LON)[A-Z]*:?/g, '')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .trim()
    .replace(PREFIXED_PAIR, '$2$1 $4$3');
  // One number with a decimal comma would otherwise pass as a pair of whole degrees.
  const match = /^[-+]?\d+,\d+$/.test(normalized)
    ? null
    : SUFFIXED_PAIR.exec(normalized);
  return (
    match && {
      lat: parseAngle(match.slice(1, 5)),
      lng: parseAngle(match.slice(5, 9)),
    }
  );
}

/** Reads decimal degrees, degrees with minutes and seconds, or a map link that holds them. */
export function parseCoordinates(text: string): Coordinates | null {
  const point = /https?:|geo:/i.test(text) ? parseUrl(text) : parsePair(text);
  return point && Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180
    ? point
    : null;
}

/** Six decimals are accurate to about 0.1 m. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;
}
