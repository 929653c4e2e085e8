import pLimit from 'p-limit';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { FileStore } from '../files/files';
import type { KeychainService } from './keychain';

const service = 'com.siteattest.app.session';
const INSTALL_MARKER_PATH = 'install/marker';

export function createNativeKeychain(
  documents: Pick<FileStore, 'hasFile' | 'writeText'>,
): KeychainService {
  // iOS saves by delete and insert, so a concurrent read could find nothing.
  const runSerially = pLimit(1);

  // iOS keeps keychain items after an uninstall, but deletes the marker file.
  async function resetAfterInstall(): Promise<void> {
    if (!(await documents.hasFile(INSTALL_MARKER_PATH))) {
      await resetGenericPassword({ service });
      await documents.writeText(INSTALL_MARKER_PATH, '');
    }
  }

  return {
    readSecret: () =>
      runSerially(async () => {
        await resetAfterInstall();
        const credentials = await getGenericPassword({ service });
        return credentials ? credentials.password : null;
      }),

    writeSecret: secret =>
      runSerially(async () => {
        await resetAfterInstall();
        const result = await setGenericPassword('session', secret, {
          service,
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        });
        if (!result) {
          throw new Error(`The keychain did not store service "${service}"`);
        }
      }),

    deleteSecret: () =>
      runSerially(async () => {
        await resetGenericPassword({ service });
      }),
  };
}
