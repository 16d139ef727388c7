import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { registerSessionCleanup } from './session';

type UserStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

/**
 * A store that survives a restart and is erased when the session ends.
 * `persist.rehydrate()` loads it, and `setState` resolves once the state is written.
 */
export function createUserStore<State>(
  name: string,
  storage: StateStorage,
  initialState: State,
): UserStore<State> {
  const store = create<State>()(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  registerSessionCleanup(async () => {
    await store.setState(initialState, true);
    await storage.removeItem(name);
  });
  return store;
}
