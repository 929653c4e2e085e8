import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTab } from '../../../dev/testing/open-tab';
import { renderApp } from '../../../dev/testing/render-app';
import {
  buildCompany,
  buildMember,
  MANAGER,
  SITE,
} from '../../../dev/testing/rows';

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

async function openPeople() {
  await openTab('Settings');
  await pressText('People');
}

test('offline, People lists the cached members and says that changes need a connection', async () => {
  const { controls } = await renderApp({ member: MANAGER });
  act(() => controls.update({ isAirplaneMode: true }));

  await openPeople();

  expect(await screen.findByText(/need a connection/)).toBeOnTheScreen();
  expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
});

test('an invite that fails offline keeps the typed emails', async () => {
  const { controls } = await renderApp({ member: MANAGER });
  await openPeople();
  await pressText('Invite people');
  fireEvent.changeText(
    await screen.findByLabelText('Emails'),
    'ben@example.com',
  );
  act(() => controls.update({ isAirplaneMode: true }));

  await pressText('Send invite');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('ben@example.com')).toBeOnTheScreen();
});

test('an expired company has no Invite button', async () => {
  const company = buildCompany({ expiresAt: '2020-01-01T00:00:00Z' });
  await renderApp({ member: MANAGER, company });

  await openPeople();

  await screen.findByText('Ana Ruiz');
  expect(screen.queryByText('Invite people')).toBeNull();
});

test('a Manager can change only the sites of a member shared with another site', async () => {
  const member = buildMember({
    name: 'Ben Okafor',
    siteIds: [SITE.id, 'other-site'],
  });
  await renderApp({ member: MANAGER, rows: { members: [member] } });
  await openPeople();

  await pressText('Ben Okafor');

  expect(
    await screen.findByRole('button', { name: /^Sites/ }),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^(Role|Deactivate)/ }),
  ).toBeNull();
});
