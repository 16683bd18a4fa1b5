/** Creates a value outside React that notifies listeners, in the form `useSyncExternalStore` takes. */
export function createObservableValue(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(nextValue) {
      if (nextValue === value) return;
      value = nextValue;
      [...listeners].forEach((listener) => listener(nextValue));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
