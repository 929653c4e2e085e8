/** An immutable value with change listeners, for `useSyncExternalStore`. */
export interface Observable<State> {
  getState(): State;
  update(changes: Partial<State>): void;
  subscribe(listener: (state: State, previousState: State) => void): () => void;
}

export function createObservable<State>(
  initialState: State,
): Observable<State> {
  const listeners = new Set<(state: State, previousState: State) => void>();
  let state = initialState;

  return {
    getState: () => state,
    update(changes) {
      const previousState = state;
      state = { ...state, ...changes };
      listeners.forEach(listener => listener(state, previousState));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
