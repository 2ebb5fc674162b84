export type Unsubscribe = () => void;

export interface Emitter<Payload> {
  addListener: (listener: (payload: Payload) => void) => Unsubscribe;
  emitEvent: (payload: Payload) => void;
}

export function createEmitter<Payload = void>(): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent(payload) {
      listeners.forEach((listener) => listener(payload));
    },
  };
}
