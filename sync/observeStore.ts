import type {AppStore, RootState} from '../store/store';

/** Calls `listener` each time the result of `selector` changes. */
export function observeStore<Value>(
  store: AppStore,
  selector: (state: RootState) => Value,
  listener: (value: Value) => void,
): () => void {
  let lastValue = selector(store.getState());
  return store.subscribe(() => {
    const value = selector(store.getState());
    if (value !== lastValue) {
      lastValue = value;
      listener(value);
    }
  });
}
