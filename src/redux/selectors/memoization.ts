import { lruMemoize } from '@reduxjs/toolkit';

/** For a selector whose arguments change with the clock: the default cache would keep every result. */
export const LATEST_RESULTS = {
  memoize: lruMemoize,
  memoizeOptions: { maxSize: 4 },
  argsMemoize: lruMemoize,
};
