import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorReply } from '../../../dev/testing/memory-server';
import { renderApp } from '../../../dev/testing/render-app';
import { buildCompany, STAFF } from '../../../dev/testing/rows';

const STARTUP_TIMEOUT_MS = 20_000;

async function renderSignIn(email: string) {
  const phone = await renderApp({ member: null });
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  return phone;
}

function submitPassword() {
  fireEvent.changeText(screen.getByLabelText('Password'), 'a passphrase');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

function requestLink() {
  fireEvent.press(screen.getByRole('button', { name: /sign-in link/ }));
}

test('a link is not requested for an incomplete email', async () => {
  const { server } = await renderSignIn('ana@example');

  requestLink();

  expect(await screen.findByText(/^Enter an email/)).toBeOnTheScreen();
  expect(server.countRequests('/auth/magic')).toBe(0);
});

test('offline, sign-in says that there is no connection', async () => {
  const { controls } = await renderSignIn('ana@example.com');
  act(() => controls.update({ isAirplaneMode: true }));

  submitPassword();

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
});

test('a rate-limited sign-in says to wait', async () => {
  const { server } = await renderSignIn('ana@example.com');
  server.replies.set('/auth/login', createErrorReply(429, 'rate_limited'));

  submitPassword();

  expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
});

test('a sign-in by code that cleared the password offers a new one', async () => {
  const { server } = await renderSignIn(' Ana@Example.com ');
  const session = server.createSession(STAFF, buildCompany());
  server.replies.set('/auth/magic', { status: 204 });
  server.replies.set('/auth/magic/verify', {
    status: 200,
    data: { session, passwordState: 'cleared' },
  });
  server.replies.set('/account', {
    status: 200,
    data: { isPasswordRequired: false },
  });
  requestLink();

  fireEvent.changeText(
    await screen.findByLabelText('Sign-in code'),
    'acde-fhjk',
  );

  const offer = screen.findByText(
    /removed the old password/,
    {},
    { timeout: STARTUP_TIMEOUT_MS },
  );
  expect(await offer).toBeOnTheScreen();
});
