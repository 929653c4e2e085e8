import type { ParseKeys } from 'i18next';
import type { OperationKind, OperationOf } from '../../types/queue';
import type { ServerRow, TableName, TableRow } from '../../types/rows';

/** Changed fields. Null and undefined values are left out, as on the server. */
export type RowChanges<TName extends TableName> = {
  [TField in keyof ServerRow<TName>]?: ServerRow<TName>[TField] | null;
};

/** The cache with the earlier queued operations applied. */
export interface OverlayWriter {
  memberId: string;
  findRow<TName extends TableName>(
    name: TName,
    id: string,
  ): TableRow<TName> | undefined;
  /** Returns the rows whose `field` equals `value`. */
  listRows<TName extends TableName>(
    name: TName,
    field: keyof TableRow<TName>,
    value: string,
  ): TableRow<TName>[];
  /** Keeps the server's row if it has already arrived. */
  createRow<TName extends TableName>(name: TName, row: ServerRow<TName>): void;
  /** Does nothing if the row is missing. */
  updateRow<TName extends TableName>(
    name: TName,
    id: string,
    changes: RowChanges<TName>,
  ): void;
}

export interface OperationDefinition<TKind extends OperationKind> {
  /** Names the kind of action in the list of unsent items. */
  labelKey: ParseKeys;
  /** Predicts the server's result. It must also be right once the cache holds that result. */
  apply(overlay: OverlayWriter, operation: OperationOf<TKind>): void;
}

export type OperationDefinitions = {
  [TKind in OperationKind]?: OperationDefinition<TKind>;
};
