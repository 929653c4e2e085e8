import { selectRow } from '../redux/selectors/tables';
import type { TableName, TableRow } from '../types/rows';
import { useStoreSelector } from './store';

export function useRow<TName extends TableName>(
  name: TName,
  id: string | null | undefined,
): TableRow<TName> | undefined {
  return useStoreSelector(state => selectRow(state, name, id));
}
