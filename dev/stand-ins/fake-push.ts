import type { PushMessage, PushService } from '../../src/services/push/push';
import { createListeners } from '../../src/utils/listeners';

export interface FakePush extends PushService {
  /** As with a real push service, a message to an unregistered device is dropped. */
  deliverMessage(message: PushMessage): void;
}

export function createFakePush(): FakePush {
  const listeners = createListeners<[PushMessage]>();
  let isRegistered = false;
  return {
    async registerDevice() {
      isRegistered = true;
    },
    onMessage: listeners.subscribe,
    deliverMessage(message) {
      if (isRegistered) {
        listeners.notify(message);
      }
    },
  };
}
