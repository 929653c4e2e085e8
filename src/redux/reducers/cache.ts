import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Changes, TableName, Tables } from '../../types/rows';

/** The server's rows and the cursor that they correspond to. A pull can rebuild it. */
export interface CacheState {
  cursor: string;
  tables: Tables;
}

export const pullCompleted = createAction<{
  pages: Changes[];
  cursor: string;
  isSnapshot: boolean;
}>('cache/pullCompleted');

/** Rows from a push response, which are newer than the cache. */
export const rowsPushed = createAction<Changes>('cache/rowsPushed');

/** Rows from outside the working set. They stay until the next snapshot. */
export const rowsFetched = createAction<Changes>('cache/rowsFetched');

export const cacheCleared = createAction('cache/cleared');

const INITIAL_STATE: CacheState = { cursor: '', tables: {} };

function mergeRows(
  tables: Tables,
  changes: Changes,
  shouldOverwrite = true,
): Tables {
  const changedTables = Object.entries(changes)
    .filter(([, rows]) => rows.length > 0)
    .map(([name, rows]) => {
      const current = tables[name as TableName];
      const incoming = Object.fromEntries(rows.map(row => [row.id, row]));
      return [
        name,
        shouldOverwrite
          ? { ...current, ...incoming }
          : { ...incoming, ...current },
      ];
    });
  return changedTables.length > 0
    ? { ...tables, ...Object.fromEntries(changedTables) }
    : tables;
}

// A plain reducer, because Immer would proxy and freeze thousands of rows.
export function reduceCache(
  state = INITIAL_STATE,
  action: UnknownAction,
): CacheState {
  if (pullCompleted.match(action)) {
    const { pages, cursor, isSnapshot } = action.payload;
    const tables = pages.reduce<Tables>(
      (merged, page) => mergeRows(merged, page),
      isSnapshot ? {} : state.tables,
    );
    return { cursor, tables };
  }
  if (rowsPushed.match(action)) {
    return { ...state, tables: mergeRows(state.tables, action.payload) };
  }
  if (rowsFetched.match(action)) {
    // A cached row is kept: pulls keep it current, and this response may be older.
    return { ...state, tables: mergeRows(state.tables, action.payload, false) };
  }
  return cacheCleared.match(action) ? INITIAL_STATE : state;
}
