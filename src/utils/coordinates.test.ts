import { formatCoordinates, parseCoordinates } from './coordinates';

test.each([
  '40.7033, -74.017',
  '40.7033,-74.017',
  '  (40.7033 -74.017)\n',
  '40,7033; -74,017',
  '40,7033, -74,017',
  '40,7033 −74,017',
  '40.7033° N, 74.0170° W',
  '40,7033° N, 74,0170° O',
  'N 40.7033 W 74.017',
  'lat: 40.7033, lng: -74.017',
  `40°42'11.9"N 74°01'01.2"W`,
  '40° 42′ 11.9″ n, 74° 1′ 1.2″ w',
  "N40° 42.198' W74° 1.02'",
  'geo:40.7033,-74.017?z=17',
  'https://www.google.com/maps/@40.7033,-74.017,17z',
  'https://www.google.com/maps/place/Wharf/@41.0,-73.0,9z/data=!3d40.7033!4d-74.017',
  'https://maps.apple.com/?ll=40.7033%2C-74.017&q=Pin',
  'https://www.openstreetmap.org/#map=17/40.7033/-74.017',
])('parses %j', text => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(40.7033, 4),
    lng: expect.closeTo(-74.017, 4),
  });
});

test.each([
  '',
  '40.7033',
  '40,70',
  '40 Wharf Road',
  '91, 10',
  '10, 181',
  `40°72'N 74°01'W`,
  'https://maps.app.goo.gl/a1B2c3',
])('returns null for %j', text => {
  expect(parseCoordinates(text)).toBeNull();
});

test('keeps the sign of an angle between -1 and 0 degrees', () => {
  expect(parseCoordinates("51°30' -0°30'")).toEqual({ lat: 51.5, lng: -0.5 });
});

test('formats with at most six decimals', () => {
  expect(formatCoordinates({ lat: 40.70331234567, lng: -74.017 })).toBe(
    '40.703312, -74.017',
  );
});
