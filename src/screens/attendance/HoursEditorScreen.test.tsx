import { fireEvent, screen } from '@testing-library/react-native';
import { openTab } from '../../../dev/testing/open-tab';
import { renderApp } from '../../../dev/testing/render-app';
import {
  buildMember,
  buildSite,
  OWNER,
  SITE,
  STAFF,
} from '../../../dev/testing/rows';

const clinic = buildSite({ name: 'Northgate Clinic' });
const clinicStaff = buildMember({ name: 'Lena Park', siteIds: [clinic.id] });

async function openManualEntry() {
  await renderApp({
    member: OWNER,
    rows: { sites: [clinic], members: [clinicStaff] },
  });
  await openTab('Sites');
  fireEvent.press(await screen.findByRole('radio', { name: 'Attendance' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Add hours' }));
}

async function selectPerson(name: string) {
  fireEvent.press(await screen.findByRole('button', { name: /^Person/ }));
  fireEvent.press(await screen.findByRole('radio', { name }));
}

test("selects the person's only site", async () => {
  await openManualEntry();

  await selectPerson(STAFF.name);

  expect(
    await screen.findByRole('button', { name: `Site: ${SITE.name}` }),
  ).toBeOnTheScreen();
});

test('replaces the site when the new person does not have it', async () => {
  await openManualEntry();
  await selectPerson(STAFF.name);

  await selectPerson(clinicStaff.name);

  expect(
    await screen.findByRole('button', { name: `Site: ${clinic.name}` }),
  ).toBeOnTheScreen();
});
