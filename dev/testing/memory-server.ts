import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import { createHash, randomUUID } from 'node:crypto';
import type { Session } from '../../src/services/api/credentials';
import type { Operation } from '../../src/types/queue';
import type { Schemas } from '../../src/types/rows';
import { MemoryDatabase } from './memory-database';

type Request = InternalAxiosRequestConfig;

export interface Reply {
  status: number;
  data?: unknown;
}

/** A reply, a network fault, or a function that may call the normal handler. */
export type Outcome =
  | Reply
  | 'dropRequest'
  | 'dropResponse'
  | ((handle: () => Promise<Reply>, request: Request) => Promise<Reply>);

export function createErrorReply(
  status: number,
  code: Schemas['ErrorBody']['code'],
): Reply {
  return { status, data: { code, message: code } };
}

/** Serves the sync routes from memory, with scripted outcomes, as an axios adapter. */
export class MemoryServer {
  readonly database = new MemoryDatabase();
  /** The path of every request received. */
  readonly requestPaths: string[] = [];
  readonly appliedOperations: { memberId: string; operation: Operation }[] = [];
  readonly photos = new Map<string, Buffer>();
  /** Error codes with which push refuses an operation, by `entityId`. */
  readonly refusals = new Map<string, Schemas['ErrorBody']['code']>();
  /** Fixed replies for routes other than sync, by path. */
  readonly replies = new Map<string, Reply>();
  private outcomes = new Map<string, Outcome[]>();
  private memberIdsByAccessToken = new Map<string, string>();
  private memberIdsByRefreshToken = new Map<string, string>();
  private scopeVersion = 0;

  createSession(
    member: Session['member'],
    company: Session['company'],
  ): Session {
    const refreshToken = randomUUID();
    this.memberIdsByRefreshToken.set(refreshToken, member.id);
    this.database.putRows({ members: [member], companies: [company] });
    return {
      accessToken: this.issueAccessToken(member.id),
      refreshToken,
      member,
      company,
    };
  }

  expireAccessTokens(): void {
    this.memberIdsByAccessToken.clear();
  }

  revokeSessions(): void {
    this.expireAccessTokens();
    this.memberIdsByRefreshToken.clear();
  }

  /** Removes a row from scope, so that the next pull is a snapshot. */
  removeFromScope(rowId: string): void {
    this.database.removeRow(rowId);
    this.scopeVersion += 1;
  }

  /** Scripts the next requests to `path`, one outcome each. */
  script(path: string, ...outcomes: Outcome[]): void {
    this.outcomes.set(path, outcomes);
  }

  countRequests(path: string): number {
    return this.requestPaths.filter(requestPath => requestPath === path).length;
  }

  readonly adapter: AxiosAdapter = async request => {
    const path = request.url ?? '';
    this.requestPaths.push(path);
    const reply = await this.runOutcome(
      request,
      this.outcomes.get(path)?.shift(),
    );
    if (!reply) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    }
    const data =
      typeof reply.data === 'string' ? reply.data : JSON.stringify(reply.data);
    const response = {
      status: reply.status,
      data,
      statusText: '',
      headers: {},
      config: request,
    };
    if (reply.status >= 400) {
      throw new AxiosError(
        `Status ${reply.status}`,
        undefined,
        request,
        null,
        response,
      );
    }
    return response;
  };

  private async runOutcome(
    request: Request,
    outcome?: Outcome,
  ): Promise<Reply | null> {
    if (outcome === 'dropRequest') {
      return null;
    }
    if (outcome === 'dropResponse') {
      return this.handle(request).then(() => null);
    }
    if (typeof outcome === 'function') {
      return outcome(() => this.handle(request), request);
    }
    return outcome ?? this.handle(request);
  }

  private issueAccessToken(memberId: string): string {
    const accessToken = randomUUID();
    this.memberIdsByAccessToken.set(`Bearer ${accessToken}`, memberId);
    return accessToken;
  }

  private async handle(request: Request): Promise<Reply> {
    const memberId = this.memberIdsByAccessToken.get(
      String(request.headers.Authorization),
    );
    const fixedReply = this.replies.get(request.url ?? '');
    if (fixedReply) {
      return fixedReply;
    }
    if (request.url === '/auth/refresh') {
      return this.refresh(JSON.parse(request.data));
    }
    if (!memberId) {
      return createErrorReply(401, 'unauthenticated');
    }
    switch (request.url) {
      case '/sync/push':
        return {
          status: 200,
          data: this.push(JSON.parse(request.data), memberId),
        };
      case '/sync/pull':
        return { status: 200, data: this.pull(request.params?.since ?? '') };
      case '/photos':
        return this.receivePhoto(request.data);
      default:
        return createErrorReply(404, 'not_found');
    }
  }

  private refresh({ refreshToken }: Schemas['RefreshRequest']): Reply {
    const memberId = this.memberIdsByRefreshToken.get(refreshToken);
    return memberId
      ? { status: 200, data: { accessToken: this.issueAccessToken(memberId) } }
      : createErrorReply(401, 'unauthenticated');
  }

  private push(
    { items }: Schemas['PushRequest'],
    memberId: string,
  ): Schemas['PushResponse'] {
    const startRevision = this.database.revision;
    const results = items.map((operation): Schemas['ItemResult'] => {
      const code = this.refusals.get(operation.entityId);
      if (code) {
        return {
          id: operation.id,
          status: 'refused',
          error: { code, message: code },
        };
      }
      if (
        !this.appliedOperations.some(
          applied => applied.operation.id === operation.id,
        )
      ) {
        this.appliedOperations.push({ memberId, operation });
        this.database.applyOperation(operation, memberId);
      }
      return { id: operation.id, status: 'applied', error: null };
    });
    const entityIds = items.map(operation => operation.entityId);
    return {
      results,
      changes: this.database.listChanges(startRevision, entityIds),
    };
  }

  private pull(since: string): Schemas['PullResponse'] {
    const [scopeVersion, revision] = since.split('/');
    const startsSnapshot = scopeVersion !== String(this.scopeVersion);
    return {
      changes: this.database.listChanges(startsSnapshot ? 0 : Number(revision)),
      cursor: `${this.scopeVersion}/${this.database.revision}`,
      hasMore: false,
      startsSnapshot,
    };
  }

  private async receivePhoto(form: FormData): Promise<Reply> {
    const id = String(form.get('id'));
    const submission = this.database.findRow(
      'submissions',
      String(form.get('submissionId')),
    );
    const content = Buffer.from(await (form.get('file') as Blob).arrayBuffer());
    const sha256 = createHash('sha256').update(content).digest('hex');
    if (!submission) {
      return createErrorReply(404, 'not_found');
    }
    if (sha256 !== form.get('sha256')) {
      return createErrorReply(422, 'checksum_mismatch');
    }
    this.photos.set(id, content);
    const isComplete = submission.photos.every(photo =>
      this.photos.has(photo.id),
    );
    this.database.putRows({ submissions: [{ ...submission, isComplete }] });
    const receipt: Schemas['PhotoReceipt'] = {
      id,
      remoteUrl: `/photos/${id}`,
      sha256,
    };
    return { status: 200, data: receipt };
  }
}
