import type { RealtimeService } from '../realtime/realtime';
import type { PushService } from './push';

/** Receives only while the app is running. Reaching a closed app takes APNs or FCM. */
export function createSocketPush(realtime: RealtimeService): PushService {
  return {
    registerDevice: async () => realtime.connect(),
    onMessage: listener =>
      realtime.onEvent((topic, ids) => {
        if (topic === 'announcement:new' || topic === 'submission:reviewed') {
          listener({ topic, ids });
        }
      }),
  };
}
