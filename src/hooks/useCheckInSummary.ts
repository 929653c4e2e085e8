import { selectCompany } from '../redux/selectors/identity';
import { useStoreSelector } from './store';

export interface CheckInSummary {
  isCheckedIn: boolean;
  subtitle: string;
  subtitleAction?: { label: string; onPress: () => void };
}

/** The member's check-in state, for the header and the tab bar's disc. */
export function useCheckInSummary(): CheckInSummary {
  return { isCheckedIn: false, subtitle: useStoreSelector(selectCompany).name };
}
