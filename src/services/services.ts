import type { Api } from './api/api';
import type { Credentials } from './api/credentials';
import type { BillingService } from './billing/billing';
import type { DeviceServices } from './device-services';
import type { PushService } from './push/push';
import type { RealtimeService } from './realtime/realtime';

export interface Services extends DeviceServices {
  api: Api;
  credentials: Credentials;
  realtime: RealtimeService;
  billing: BillingService;
  push: PushService;
}
