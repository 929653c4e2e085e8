/** Screens read rows only through these selectors: the cache with the queue applied on top. */
import { createSelector } from '@reduxjs/toolkit';
import type { Table, TableName, TableRow } from '../../types/rows';
import { groupBy } from '../../utils/collections';
import { buildOverlay } from '../operations/overlay';
import type { RootState } from '../store';

const EMPTY_TABLE = {};

const selectOverlay = createSelector(
  (state: RootState) => state.cache.tables,
  (state: RootState) => state.queue.items,
  (state: RootState) => state.identity.member.id,
  buildOverlay,
);

function selectCachedTable<TName extends TableName>(
  state: RootState,
  name: TName,
): Table<TName> {
  return (state.cache.tables[name] ?? EMPTY_TABLE) as Table<TName>;
}

function selectOverlayTable<TName extends TableName>(
  state: RootState,
  name: TName,
): Table<TName> {
  return (selectOverlay(state)[name] ?? EMPTY_TABLE) as Table<TName>;
}

const selectMergedTable = createSelector(
  selectCachedTable<TableName>,
  selectOverlayTable<TableName>,
  (cached, overlay) =>
    overlay === EMPTY_TABLE ? cached : { ...cached, ...overlay },
  { devModeChecks: { identityFunctionCheck: 'never' } },
);

const selectMergedRows = createSelector(selectMergedTable, table =>
  Object.values(table),
);

/** Rows by id. For a large table, prefer `selectRow` or `createRowIndex`. */
export function selectTable<TName extends TableName>(
  state: RootState,
  name: TName,
): Table<TName> {
  return selectMergedTable(state, name) as Table<TName>;
}

/** Soft-deleted rows are included. */
export function selectRows<TName extends TableName>(
  state: RootState,
  name: TName,
): TableRow<TName>[] {
  return selectMergedRows(state, name) as TableRow<TName>[];
}

export function selectRow<TName extends TableName>(
  state: RootState,
  name: TName,
  id: string | null | undefined,
): TableRow<TName> | undefined {
  return id
    ? (selectOverlayTable(state, name)[id] ??
        selectCachedTable(state, name)[id])
    : undefined;
}

/** Returns the rows with `key`, as the same array while they are unchanged. */
export type RowIndex<TName extends TableName> = (
  key: string,
) => readonly TableRow<TName>[];

const NO_ROWS: readonly never[] = [];

/**
 * Creates a selector of a table's rows by key. Queueing an action does not
 * regroup the cached rows, so a tap costs the same with any cache size.
 */
export function createRowIndex<TName extends TableName>(
  name: TName,
  getKey: (row: TableRow<TName>) => string | null,
): (state: RootState) => RowIndex<TName> {
  const selectCached = (state: RootState) => selectCachedTable(state, name);
  const groupRows = (table: Table<TName>) =>
    groupBy(Object.values(table), getKey);

  return createSelector(
    selectCached,
    createSelector(selectCached, groupRows),
    (state: RootState) => selectOverlayTable(state, name),
    (cached, cachedGroups, overlay): RowIndex<TName> => {
      const queuedRows = Object.values(overlay);
      const queuedGroups = groupRows(overlay);
      const replacedKeys = queuedRows
        .flatMap(row => cached[row.id] ?? [])
        .map(row => getKey(row as TableRow<TName>));
      for (const key of new Set([...queuedGroups.keys(), ...replacedKeys])) {
        const keptRows =
          cachedGroups.get(key)?.filter(row => !overlay[row.id]) ?? [];
        queuedGroups.set(key, [...keptRows, ...(queuedGroups.get(key) ?? [])]);
      }
      return key => queuedGroups.get(key) ?? cachedGroups.get(key) ?? NO_ROWS;
    },
  );
}
