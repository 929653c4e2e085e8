import { useSyncExternalStore } from 'react';
import type { Observable } from '../../stand-ins/observable';

export function useObservable<State>(observable: Observable<State>): State {
  return useSyncExternalStore(observable.subscribe, observable.getState);
}
