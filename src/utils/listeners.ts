export interface Listeners<TArguments extends unknown[]> {
  /** Returns the unsubscribe function. */
  subscribe(listener: (...values: TArguments) => void): () => void;
  notify(...values: TArguments): void;
}

export function createListeners<
  TArguments extends unknown[] = [],
>(): Listeners<TArguments> {
  const listeners = new Set<(...values: TArguments) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notify: (...values) => listeners.forEach(listener => listener(...values)),
  };
}
