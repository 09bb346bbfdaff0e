import type { StoreApi } from 'zustand';

const stores = new Set<StoreApi<unknown>>();

export function registerStore(store: StoreApi<unknown>) {
  stores.add(store);
  return store;
}

/** Returns every zustand store to its initial state, as a restart does. */
export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
