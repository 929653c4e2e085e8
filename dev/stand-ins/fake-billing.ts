import axios from 'axios';
import { convertAxiosError } from '../../src/services/api/http-errors';
import type { BillingService } from '../../src/services/billing/billing';
import type {
  Subscription,
  SubscriptionStatus,
} from '../../src/types/subscription';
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
    // This request refreshes an expired access token, and fails in airplane mode.
    await api.request('get', '/sync/pull', {});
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
