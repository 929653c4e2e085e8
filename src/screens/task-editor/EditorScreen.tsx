import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type JSX, type ReactNode } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { useToast } from '../../components/feedback/useToast';
import { Notice } from '../../components/indicators/Notice';
import { Stack } from '../../components/layout/Stack';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { DiscardGuard } from '../../containers/DiscardGuard';
import { SaveFooter } from '../../containers/SaveFooter';
import { StackScreen } from '../../containers/StackScreen';
import { useStoreDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { enqueueOperations } from '../../redux/thunks/schedules';
import type { OperationInput } from '../../types/queue';
import {
  translateEditorCopy,
  type CopyKey,
  type EditedEntity,
} from './editor-copy';
import {
  buildDeletion,
  findImpliedScope,
  type EditorContext,
  type EditScope,
  type ScheduleValues,
} from './schedule-form';
import { ScopeSheet } from './ScopeSheet';

export interface EditorScreenProps<TValues extends ScheduleValues> {
  entity: EditedEntity;
  context: EditorContext<TValues>;
  form: UseFormReturn<TValues>;
  buildOperations: (values: TValues, scope: EditScope) => OperationInput[];
  /** Names the row in the list of unsent items. */
  getSubject: (values: TValues) => string;
  children: ReactNode;
}

type Outcome = 'created' | 'saved' | 'deleted';

/** Saves and deletes a task or a shift, asking for the scope when it repeats. */
export function EditorScreen<TValues extends ScheduleValues>({
  entity,
  context,
  form,
  buildOperations,
  getSubject,
  children,
}: EditorScreenProps<TValues>): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const { showToast } = useToast();
  const isReadOnly = useIsReadOnly();
  const [unscopedValues, setUnscopedValues] = useState<TValues | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const { occurrence, series } = context.target;
  const isNew = !occurrence && !series;
  const isSeriesOnly = !occurrence && !!series;
  const hasScopes = !!occurrence && !!series;
  const { isDirty } = form.formState;
  const getCopy = (key: CopyKey) => translateEditorCopy(t, entity, key);

  const commit = useAction(
    async (inputs: OperationInput[], subject: string, result: Outcome) => {
      const entries = inputs.map(input => {
        const row = input.entityId === series?.id ? series : occurrence;
        return { input, subject, baseUpdatedAt: row?.updatedAt };
      });
      await dispatch(enqueueOperations(entries));
      showToast({ message: getCopy(result) });
      setOutcome(result);
    },
  );

  useEffect(() => {
    if (outcome === 'deleted') {
      // A deleted task's detail screen closes too.
      const previousRoute = navigation.getState()?.routes.at(-2);
      navigation.dispatch(
        StackActions.pop(previousRoute?.name === 'TaskDetail' ? 2 : 1),
      );
    }
  }, [outcome, navigation]);

  function saveValues(values: TValues, scope: EditScope): void {
    setUnscopedValues(null);
    void commit.run(
      buildOperations(values, scope),
      getSubject(values),
      isNew ? 'created' : 'saved',
    );
  }

  function submitValues(values: TValues): void {
    Keyboard.dismiss();
    const scope = findImpliedScope(context, values);
    if (scope || !isDirty) {
      saveValues(values, scope ?? 'single');
    } else {
      setUnscopedValues(values);
    }
  }

  function deleteRows(scope: EditScope): void {
    setIsDeleting(false);
    void commit.run(
      buildDeletion(entity, context.target, scope),
      getSubject(context.initialValues),
      'deleted',
    );
  }

  const editTitle = getCopy(isSeriesOnly ? 'editSeriesTitle' : 'editTitle');
  const scopeLabels = {
    single: getCopy('scopeSingle'),
    later: getCopy('scopeLater'),
  };
  const footer = (
    <SaveFooter
      label={isNew ? getCopy('create') : t('common.save')}
      action={commit}
      isSaved={outcome !== null}
      onPress={form.handleSubmit(submitValues)}
    />
  );

  return (
    <StackScreen
      title={isNew ? getCopy('newTitle') : editTitle}
      headerAction={
        !isNew &&
        !isReadOnly && (
          <IconButton
            icon={Trash}
            label={getCopy('delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      footer={footer}
      isScrollable
    >
      <FormProvider {...form}>
        <Stack gap="lg">
          {isSeriesOnly && (
            <Notice tone="neutral" message={getCopy('seriesNotice')} />
          )}
          {children}
        </Stack>
      </FormProvider>
      <ScopeSheet
        isVisible={unscopedValues !== null}
        title={getCopy('saveScope')}
        labels={scopeLabels}
        onSelect={scope => unscopedValues && saveValues(unscopedValues, scope)}
        onClose={() => setUnscopedValues(null)}
      />
      <ScopeSheet
        isVisible={isDeleting && hasScopes}
        title={getCopy('delete')}
        labels={scopeLabels}
        isDestructive
        onSelect={deleteRows}
        onClose={() => setIsDeleting(false)}
      />
      <ConfirmDialog
        isVisible={isDeleting && !hasScopes}
        title={getCopy('delete')}
        message={getCopy(
          isSeriesOnly ? 'deleteSeriesMessage' : 'deleteMessage',
        )}
        confirmLabel={t('taskEditor.confirmDelete')}
        isDestructive
        onConfirm={() => deleteRows(isSeriesOnly ? 'later' : 'single')}
        onCancel={() => setIsDeleting(false)}
      />
      <DiscardGuard
        isDirty={isDirty && outcome === null}
        isSaved={outcome === 'created' || outcome === 'saved'}
      />
    </StackScreen>
  );
}
