import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { getEnvironment } from '../../scripts/stack';
import type { ErrorCode, Operation } from '../../src/types/queue';
import type { TableName } from '../../src/types/rows';
import { TEST_STACK } from '../support/test-stack';
import type { Ledger } from './actions';
import type { SimulatedPhone } from './simulated-phone';

/** Another member's change can make a manager's or reviewer's action obsolete. */
const OBSOLETE_ACTION_CODES: ErrorCode[] = [
  'already_reviewed',
  'assignee_unavailable',
  'forbidden',
  'not_found',
  'task_deleted',
];

const TABLES_BY_ENTITY: Record<string, string> = {
  task: 'tasks',
  site: 'sites',
  submission: 'submissions',
  checkIn: 'check_ins',
  announcement: 'announcements',
};

type Row = Record<string, unknown> & { id: string };

function readTable(tableName: string, companyId: string): Map<string, Row> {
  const query = `SELECT coalesce(json_agg(t), '[]') FROM ${tableName} t WHERE company_id = '${companyId}'`;
  const output = execFileSync('psql', [TEST_STACK.databaseUrl, '-Atc', query], {
    maxBuffer: Infinity,
  });
  return new Map(
    JSON.parse(output.toString()).map((row: Row) => [row.id, row]),
  );
}

function isRecordedWork({ entity, op }: Operation) {
  return entity === 'checkIn' || (entity === 'submission' && op === 'create');
}

function hasEffect(
  row: Row | undefined,
  operation: Operation,
  memberId: string,
) {
  if (operation.entity === 'submission' && operation.op === 'update') {
    return row?.reviewer_id === memberId;
  }
  if (operation.entity === 'submission') {
    return row?.is_complete === true;
  }
  if (operation.entity === 'checkIn' && operation.op === 'update') {
    return Boolean(row?.claimed_out_at);
  }
  return operation.op === 'delete' ? row?.deleted === true : row !== undefined;
}

/** Every confirmed action took effect once, or is still listed on its phone with a valid reason. */
export function listActionViolations(
  companyId: string,
  ledger: Ledger,
  phones: SimulatedPhone[],
): string[] {
  const tables = new Map(
    Object.entries(TABLES_BY_ENTITY).map(([entity, name]) => [
      entity,
      readTable(name, companyId),
    ]),
  );
  const unsentItems = new Map(
    phones
      .flatMap(phone => phone.state.queue.items)
      .map(item => [item.operation.id, item]),
  );
  const violations: string[] = [];

  for (const { memberId, operation } of ledger.operations) {
    const name = `${operation.entity}.${operation.op} of ${operation.entityId}`;
    const item = unsentItems.get(operation.id);
    if (
      !item &&
      !hasEffect(
        tables.get(operation.entity)!.get(operation.entityId),
        operation,
        memberId,
      )
    ) {
      violations.push(`${name} is lost`);
    }
    if (
      item &&
      (isRecordedWork(operation) ||
        (item.lastError && !OBSOLETE_ACTION_CODES.includes(item.lastError)))
    ) {
      violations.push(`${name} is unsent, with error ${item.lastError}`);
    }
  }

  const confirmedIds = new Set(
    ledger.operations.map(({ operation }) => operation.entityId),
  );
  for (const entity of ['task', 'submission', 'checkIn', 'announcement']) {
    const extraIds = [...tables.get(entity)!.keys()].filter(
      id => !confirmedIds.has(id),
    );
    violations.push(
      ...extraIds.map(id => `${entity} ${id} was never confirmed`),
    );
  }
  return violations;
}

export function listPhotoViolations(
  companyId: string,
  ledger: Ledger,
): string[] {
  const photos = readTable('photos', companyId);
  const directory = `${getEnvironment(TEST_STACK).PHOTO_DIRECTORY}/${companyId}`;
  return [...ledger.photoDigests].flatMap(([id, digest]) => {
    if (photos.get(id)?.sha256 !== digest) {
      return [`photo ${id} is missing or has another checksum`];
    }
    const content = readFileSync(
      `${directory}/${digest.slice(0, 2)}/${digest}.jpg`,
    );
    return createHash('sha256').update(content).digest('hex') === digest
      ? []
      : [`photo ${id} is damaged`];
  });
}

async function pullAllPages(phone: SimulatedPhone, since: string) {
  const rows = new Map<string, object>();
  for (let hasMore = true; hasMore;) {
    const page = await phone.services.api.request('get', '/sync/pull', {
      query: { since },
    });
    Object.entries(page.changes).forEach(([name, table]) =>
      table.forEach(row => rows.set(`${name} ${row.id}`, row)),
    );
    ({ hasMore, cursor: since } = page);
  }
  return { rows, cursor: since };
}

/** The phone holds the whole working set, and nothing that differs from its member's scope. */
export async function listCacheViolations(
  phone: SimulatedPhone,
): Promise<string[]> {
  const snapshot = await pullAllPages(phone, '');
  // A delta from before the first revision holds every row in the scope.
  const firstCursor = {
    ...JSON.parse(Buffer.from(snapshot.cursor, 'base64url').toString()),
    revision: 0,
  };
  const scope = await pullAllPages(
    phone,
    Buffer.from(JSON.stringify(firstCursor)).toString('base64'),
  );
  const { tables } = phone.state.cache;
  const cachedRows = new Map<string, object>(
    Object.keys(tables).flatMap(name =>
      Object.values(tables[name as TableName]!).map(
        row => [`${name} ${row.id}`, row] as const,
      ),
    ),
  );

  const missingKeys = [...snapshot.rows.keys()].filter(
    key => !cachedRows.has(key),
  );
  const staleKeys = [...cachedRows]
    .filter(
      ([key, row]) =>
        !isDeepStrictEqual(row, scope.rows.get(key) ?? snapshot.rows.get(key)),
    )
    .map(([key]) => key);
  return [
    ...missingKeys.map(key => `${phone.member.name} lacks ${key}`),
    ...staleKeys.map(key => `${phone.member.name} holds a stale ${key}`),
  ];
}
