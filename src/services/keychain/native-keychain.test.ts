import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createNativeKeychain } from './native-keychain';

let mockPassword: string | null;

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
  getGenericPassword: jest.fn(
    async () => mockPassword !== null && { password: mockPassword },
  ),
  // iOS deletes the item and then inserts it.
  setGenericPassword: jest.fn(async (_username, password) => {
    mockPassword = null;
    await new Promise(resolve => setTimeout(resolve, 0));
    mockPassword = password;
    return { service: 'service' };
  }),
  resetGenericPassword: async () => {
    mockPassword = null;
    return true;
  },
}));

function createEmptyDocuments() {
  const paths = new Set<string>();
  return {
    hasFile: async (path: string) => paths.has(path),
    writeText: async (path: string) => {
      paths.add(path);
    },
  };
}

beforeEach(() => {
  mockPassword = null;
});

it('keeps the secret over a restart', async () => {
  const documents = createEmptyDocuments();
  await createNativeKeychain(documents).writeSecret('tokens');

  expect(await createNativeKeychain(documents).readSecret()).toBe('tokens');
});

it('discards the secret that iOS kept over an uninstall', async () => {
  await createNativeKeychain(createEmptyDocuments()).writeSecret('tokens');

  const reinstalledKeychain = createNativeKeychain(createEmptyDocuments());

  expect(await reinstalledKeychain.readSecret()).toBeNull();
});

it('resolves null after deleteSecret', async () => {
  const keychain = createNativeKeychain(createEmptyDocuments());
  await keychain.writeSecret('tokens');

  await keychain.deleteSecret();

  expect(await keychain.readSecret()).toBeNull();
});

it('stores the secret for this device only', async () => {
  await createNativeKeychain(createEmptyDocuments()).writeSecret('tokens');

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
    accessible: 'this-device-only',
  });
});

it('reads after a concurrent write has finished', async () => {
  const keychain = createNativeKeychain(createEmptyDocuments());

  const [, secret] = await Promise.all([
    keychain.writeSecret('tokens'),
    keychain.readSecret(),
  ]);

  expect(secret).toBe('tokens');
});

it('rejects while the item is inaccessible', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('locked'));

  const result = createNativeKeychain(createEmptyDocuments()).readSecret();

  await expect(result).rejects.toThrow('locked');
});

it('rejects when the library reports a failed write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  const result = createNativeKeychain(createEmptyDocuments()).writeSecret('a');

  await expect(result).rejects.toThrow('did not store');
});
