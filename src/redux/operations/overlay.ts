import type { SyncQueueItem } from '../../types/queue';
import type { TableName, TableRow, Tables } from '../../types/rows';
import type { OverlayWriter } from './definition';
import { getOperationDefinition } from './registry';

/** Returns only the rows that the queued operations create or change. */
export function buildOverlay(
  cached: Tables,
  items: SyncQueueItem[],
  memberId: string,
): Tables {
  const overlay: Partial<Record<TableName, Record<string, unknown>>> = {};

  function findRow<TName extends TableName>(
    name: TName,
    id: string,
  ): TableRow<TName> | undefined {
    return (overlay[name]?.[id] ?? cached[name]?.[id]) as
      TableRow<TName> | undefined;
  }

  function putRow(name: TableName, row: { id: string }): void {
    (overlay[name] ??= {})[row.id] = { ...row, isQueued: true };
  }

  const writer: OverlayWriter = {
    memberId,
    findRow,
    listRows: <TName extends TableName>(name: TName) =>
      Object.values({ ...cached[name], ...overlay[name] }) as TableRow<TName>[],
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
