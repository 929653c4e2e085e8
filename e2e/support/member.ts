import type { AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import {
  DEMO_ACCOUNTS,
  DEMO_PASSWORD,
  type DemoRole,
} from '../../dev/preview/demo-accounts';
import type { components } from '../../src/services/api/generated/schema';
import { createApiClient, publicApi } from './api';

export type Schemas = components['schemas'];

/** A member with a session, who acts through the API. */
export class TestMember {
  readonly id: string;
  readonly name: string;
  readonly password = DEMO_PASSWORD;
  readonly api: AxiosInstance;

  constructor(
    readonly email: string,
    readonly session: Schemas['SessionResponse'],
  ) {
    this.id = session.member.id;
    this.name = session.member.name;
    this.api = createApiClient(session.accessToken);
  }

  /** Pushes one queue item and returns its `entityId`. Throws if refused. */
  async pushOperation(
    entity: string,
    op: 'create' | 'update' | 'delete',
    payload?: object,
    entityId: string = randomUUID(),
  ): Promise<string> {
    const now = new Date();
    const { data } = await this.api.post<Schemas['PushResponse']>(
      '/sync/push',
      {
        sentAt: now,
        items: [
          { id: randomUUID(), entity, entityId, op, updatedAt: now, payload },
        ],
      },
    );
    const [result] = data.results;
    if (result?.status !== 'applied') {
      throw new Error(`${entity}.${op} failed: ${JSON.stringify(result)}`);
    }
    return entityId;
  }

  /** Returns the first page of a snapshot of the rows that the member sees. */
  async pullRows(): Promise<Schemas['Changes']> {
    const { data } = await this.api.get<Schemas['PullResponse']>('/sync/pull');
    return data.changes;
  }
}

export function createEmail(name: string): string {
  const localPart = name.toLowerCase().replace(/[^a-z]+/g, '');
  return `${localPart}.${randomUUID().slice(0, 8)}@example.com`;
}

export async function signInDemoMember(role: DemoRole): Promise<TestMember> {
  const { email } = DEMO_ACCOUNTS[role];
  const { data } = await publicApi.post('/dev/sessions', { email });
  return new TestMember(email, data);
}
