import { weakMapMemoize } from '@reduxjs/toolkit';
import type { SyncQueueItem } from '../../types/queue';
import type { TableName, TableRow, Tables } from '../../types/rows';
import { groupBy } from '../../utils/collections';
import type { OverlayWriter } from './definition';
import { getOperationDefinition } from './registry';

type AnyRow = { id: string } & Record<PropertyKey, unknown>;
type AnyTable = Record<string, AnyRow>;

// The overlay is rebuilt on every queue change, and a cached table only on a pull.
const groupCachedRows = weakMapMemoize(
  (table: AnyTable | undefined, field: PropertyKey) =>
    groupBy(Object.values(table ?? {}), row => row[field]),
);

/** Returns only the rows that the queued operations create or change. */
export function buildOverlay(
  cached: Tables,
  items: SyncQueueItem[],
  memberId: string,
): Tables {
  const overlay: Partial<Record<TableName, AnyTable>> = {};

  function findRow<TName extends TableName>(
    name: TName,
    id: string,
  ): TableRow<TName> | undefined {
    return (overlay[name]?.[id] ?? cached[name]?.[id]) as
      TableRow<TName> | undefined;
  }

  function listRows<TName extends TableName>(
    name: TName,
    field: keyof TableRow<TName>,
    value: string,
  ): TableRow<TName>[] {
    const cachedTable = cached[name] as AnyTable | undefined;
    const queuedTable: AnyTable = overlay[name] ?? {};
    const cachedRows = groupCachedRows(cachedTable, field).get(value) ?? [];
    const rows: unknown[] = [
      ...cachedRows.filter(row => !queuedTable[row.id]),
      ...Object.values(queuedTable).filter(row => row[field] === value),
    ];
    return rows as TableRow<TName>[];
  }

  function putRow(name: TableName, row: { id: string }): void {
    (overlay[name] ??= {})[row.id] = { ...row, isQueued: true };
  }

  const writer: OverlayWriter = {
    memberId,
    findRow,
    listRows,
    createRow: (name, row) => putRow(name, findRow(name, row.id) ?? row),
    updateRow(name, id, changes) {
      const row = findRow(name, id);
      const entries = Object.entries(changes).filter(
        ([, value]) => value != null,
      );
      if (row) {
        putRow(name, { ...row, ...Object.fromEntries(entries) });
      }
    },
  };

  for (const { operation, state } of items) {
    if (state !== 'refused') {
      getOperationDefinition(operation).apply(writer, operation);
    }
  }
  return overlay as Tables;
}
