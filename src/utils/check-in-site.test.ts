import { buildCurrentShift } from '../../dev/testing/attendance-rows';
import { buildSite, SITE } from '../../dev/testing/rows';
import { suggestCheckInSite } from './check-in-site';

const farSite = buildSite({ lat: SITE.lat + 0.1 });
const sites = [farSite, SITE];
const farShift = buildCurrentShift({ siteId: farSite.id });
const nearSitePosition = { lat: SITE.lat + 0.01, lng: SITE.lng };

test('suggests the nearest site without a shift', () => {
  expect(suggestCheckInSite(sites, [], nearSitePosition, Date.now())).toBe(
    SITE,
  );
});

test('suggests the scheduled site over a nearer one', () => {
  expect(
    suggestCheckInSite(sites, [farShift], nearSitePosition, Date.now()),
  ).toBe(farSite);
});

test('suggests the site that the member stands in over the scheduled one', () => {
  expect(suggestCheckInSite(sites, [farShift], SITE, Date.now())).toBe(SITE);
});

test('suggests the scheduled site without a position', () => {
  expect(
    suggestCheckInSite(sites, [buildCurrentShift()], null, Date.now()),
  ).toBe(SITE);
});
