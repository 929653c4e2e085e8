import { buildOverlay } from '../../src/redux/operations/overlay';
import type { Operation, SyncQueueItem } from '../../src/types/queue';
import type {
  Changes,
  ServerRow,
  TableName,
  Tables,
} from '../../src/types/rows';

interface StoredRow {
  name: TableName;
  row: { id: string };
  revision: number;
}

/** The in-memory server's rows. It has no scope and no business rules. */
export class MemoryDatabase {
  revision = 0;
  private storedRows = new Map<string, StoredRow>();

  putRows(changes: Changes): void {
    this.revision += 1;
    for (const [name, rows] of Object.entries(changes)) {
      for (const row of rows) {
        this.storedRows.set(row.id, {
          name: name as TableName,
          row,
          revision: this.revision,
        });
      }
    }
  }

  findRow<TName extends TableName>(
    _name: TName,
    id: string,
  ): ServerRow<TName> | undefined {
    return this.storedRows.get(id)?.row as ServerRow<TName> | undefined;
  }

  removeRow(id: string): void {
    this.storedRows.delete(id);
  }

  listChanges(sinceRevision: number, includedIds: string[] = []): Changes {
    const changes: Record<string, object[]> = {};
    for (const { name, row, revision } of this.storedRows.values()) {
      if (revision > sinceRevision || includedIds.includes(row.id)) {
        (changes[name] ??= []).push(row);
      }
    }
    return changes;
  }

  /** Stores the rows that the app itself predicts for `operation`. */
  applyOperation(operation: Operation, memberId: string): void {
    const tables: Record<string, Record<string, object>> = {};
    for (const { name, row } of this.storedRows.values()) {
      (tables[name] ??= {})[row.id] = row;
    }
    const item = { operation, state: 'waiting' } as SyncQueueItem;
    for (const [name, table] of Object.entries(
      buildOverlay(tables as Tables, [item], memberId),
    )) {
      this.putRows({
        [name]: Object.values(table).map(row => ({
          ...row,
          isQueued: undefined,
        })),
      });
    }
  }
}
