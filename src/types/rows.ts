import type { components } from '../services/api/generated/schema';

export type Schemas = components['schemas'];

export type Changes = Schemas['Changes'];
export type TableName = keyof Changes;
export type ServerRow<TName extends TableName> = NonNullable<
  Changes[TName]
>[number];

/** A row as screens see it. `isQueued` is set while an unsent action affects it. */
export type TableRow<TName extends TableName> = ServerRow<TName> & {
  isQueued?: true;
};
export type Table<TName extends TableName> = Readonly<
  Record<string, TableRow<TName>>
>;
export type Tables = { [TName in TableName]?: Table<TName> };

export type Company = TableRow<'companies'>;
export type Member = TableRow<'members'>;
export type Site = TableRow<'sites'>;
export type Task = TableRow<'tasks'>;
export type Submission = TableRow<'submissions'>;
export type Photo = Schemas['DeclaredPhoto'];
export type Role = Member['role'];
