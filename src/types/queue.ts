import type { Photo, Schemas, Task } from './rows';

export type Operation = Schemas['PushRequest']['items'][number];

type KindOf<T> = T extends Operation ? `${T['entity']}.${T['op']}` : never;
export type OperationKind = KindOf<Operation>;

export type OperationOf<TKind extends OperationKind> =
  TKind extends `${infer TEntity}.${infer TOp}`
    ? Extract<Operation, { entity: TEntity; op: TOp }>
    : never;

type WithoutEnvelope<T> = T extends Operation
  ? Omit<T, 'id' | 'updatedAt'>
  : never;
export type OperationInput = WithoutEnvelope<Operation>;

/** The server's stable codes, and the failures that only the phone detects. */
export type ErrorCode =
  | Schemas['ErrorBody']['code']
  | 'network'
  | 'request_refused'
  | 'photo_missing'
  | 'disk_full'
  | 'storage_failed'
  | 'unexpected';

export interface SyncQueueItem {
  operation: Operation;
  /** Names the action's task, site or person in the list of unsent items. */
  subject: string;
  /** `failed` ran out of attempts; `refused` was turned down. Both need Retry. */
  state: 'waiting' | 'failed' | 'refused';
  /** The server has applied the operation. Its photos may still be pending. */
  isPushed: boolean;
  pendingPhotoIds: string[];
  attempts: number;
  nextAttemptAtMs: number;
  lastError: ErrorCode | null;
}

export interface Draft {
  /** A copy, so that the work can be submitted after the task leaves the cache. */
  task: Task;
  note: string;
  photos: Photo[];
}
