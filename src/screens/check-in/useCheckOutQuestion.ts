import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { selectOwnCheckIns } from '../../redux/selectors/attendance';
import { needsEstimate, type CheckIn } from '../../utils/attendance';

export interface CheckOutQuestion {
  /** A check-in whose check-out was missed and not yet answered for. */
  checkIn: CheckIn | undefined;
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** The question opens by itself once, while the forgotten check-in is still open. */
export function useCheckOutQuestion(): CheckOutQuestion {
  const nowMs = useNow();
  const isFocused = useIsFocused();
  const checkIn = useStoreSelector(state => {
    const unanswered = selectOwnCheckIns(state).filter(row =>
      needsEstimate(row, nowMs),
    );
    return unanswered.find(row => !row.outAt) ?? unanswered[0];
  });
  const [choice, setChoice] = useState<{
    checkInId?: string;
    isOpen: boolean;
  }>();
  const isOpen =
    choice && choice.checkInId === checkIn?.id
      ? choice.isOpen
      : !checkIn?.outAt;

  return {
    checkIn,
    isOpen: isOpen && isFocused && checkIn !== undefined,
    open: () => setChoice({ checkInId: checkIn?.id, isOpen: true }),
    close: () => setChoice({ checkInId: checkIn?.id, isOpen: false }),
  };
}
