import axios from 'axios';
import { convertAxiosError } from '../../src/services/api/http-errors';
import type {
  BillingService,
  Subscription,
  SubscriptionStatus,
} from '../../src/services/billing/billing';
import type { Services } from '../../src/services/services';

export interface FakeBilling extends BillingService {
  setStatus(status: SubscriptionStatus): Promise<Subscription>;
}

/** Activates a plan at once, through routes that only the server's dev entry point mounts. */
export function createFakeBilling({
  api,
  billing,
  configuration,
}: Services): FakeBilling {
  async function postToDevRoute(
    path: string,
    body: object,
  ): Promise<Subscription> {
    const response = await axios
      .post<Subscription>(configuration.apiUrl + path, body, {
        headers: { Authorization: `Bearer ${api.getAccessToken()}` },
      })
      .catch(error => {
        throw convertAxiosError(error);
      });
    return response.data;
  }

  return {
    ...billing,
    purchasePlan: planId =>
      postToDevRoute('/dev/subscription/purchase', { planId }),
    setStatus: status => postToDevRoute('/dev/subscription', { status }),
  };
}
