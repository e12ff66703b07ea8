export interface Emitter<Value> {
  emit(value: Value): void;
  /** Gives the function that stops listening. */
  on(listener: (value: Value) => void): () => void;
  hasListeners(): boolean;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    on(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    hasListeners: () => listeners.size > 0,
  };
}
