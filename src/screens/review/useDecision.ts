import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useToast,
  type ToastOptions,
} from '../../components/feedback/useToast';
import { useStoreDispatch } from '../../hooks/store';
import { useAction, type Action } from '../../hooks/useAction';
import { enqueueOperation } from '../../redux/thunks/queue';
import type { Schemas, Submission } from '../../types/rows';

/** Longer than a double tap, whose second tap would land on the next submission's button. */
const DECISION_COOLDOWN_MS = 600;

export interface DecisionAction extends Action<
  [Submission, Schemas['Decision']]
> {
  /** While true, `run` does nothing. */
  isLocked: boolean;
  /** Call it when another submission appears under the finger without a decision. */
  startCooldown: () => void;
}

export function useDecision(
  toastPlacement?: ToastOptions['placement'],
): DecisionAction {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { showToast } = useToast();
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  const action = useAction(
    async (submission: Submission, payload: Schemas['Decision']) => {
      await dispatch(
        enqueueOperation(
          {
            entity: 'submission',
            op: 'update',
            entityId: submission.id,
            payload,
          },
          { subject: submission.taskTitle },
        ),
      );
      setIsCoolingDown(true);
      showToast({
        message: t(`review.${payload.status}`, { title: submission.taskTitle }),
        tone: payload.status === 'approved' ? 'success' : 'neutral',
        placement: toastPlacement,
      });
    },
  );

  useEffect(() => {
    if (isCoolingDown) {
      const timer = setTimeout(setIsCoolingDown, DECISION_COOLDOWN_MS, false);
      return () => clearTimeout(timer);
    }
  }, [isCoolingDown]);

  const isLocked = action.isPending || isCoolingDown;
  return {
    ...action,
    isLocked,
    startCooldown: () => setIsCoolingDown(true),
    run: async (submission, payload) =>
      !isLocked && action.run(submission, payload),
  };
}
