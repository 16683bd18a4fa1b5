/** A minimal event emitter. `subscribe` returns the function that unsubscribes. */
export function createEmitter() {
  const listenersByName = new Map();

  function subscribe(name, listener) {
    if (!listenersByName.has(name)) listenersByName.set(name, new Set());
    listenersByName.get(name).add(listener);
    return () => {
      listenersByName.get(name).delete(listener);
    };
  }

  function emit(name, ...values) {
    listenersByName.get(name)?.forEach((listener) => listener(...values));
  }

  function hasListeners(name) {
    return listenersByName.get(name)?.size > 0;
  }

  return { subscribe, emit, hasListeners };
}
