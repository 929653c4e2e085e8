import type { TFunction } from 'i18next';

export type CopyKey =
  | 'create'
  | 'created'
  | 'delete'
  | 'deleteMessage'
  | 'deleteSeriesMessage'
  | 'deleted'
  | 'editSeriesTitle'
  | 'editTitle'
  | 'newTitle'
  | 'saveScope'
  | 'saved'
  | 'scopeLater'
  | 'scopeSingle'
  | 'seriesNotice';

export type EditedEntity = 'task' | 'shift';

/** Translates a string that each editor words for its own entity. */
export function translateEditorCopy(
  t: TFunction,
  entity: EditedEntity,
  key: CopyKey,
): string {
  return entity === 'task'
    ? t(`taskEditor.task.${key}`)
    : t(`shifts.editor.${key}`);
}
