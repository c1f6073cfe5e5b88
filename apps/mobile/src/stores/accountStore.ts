import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type AccountStore<TState> = UseBoundStore<StoreApi<TState>> & {
    /** Replaces the state with the one persisted for `userId`, and persists changes there. */
    loadAccountState(userId: string): Promise<void>;
    deleteAccountState(): void;
};

/** Creates a store that is persisted separately for each account. */
export function createAccountStore<TState extends object>(
    name: string,
    initialState: TState,
    selectPersistedState: (state: TState) => TState = (state) => state,
): AccountStore<TState> {
    const store = create<TState>()(
        persist(() => initialState, {
            name,
            version: 1,
            skipHydration: true,
            storage: createJSONStorage(() => AsyncStorage),
            partialize: selectPersistedState,
            merge: (persistedState) => ({ ...initialState, ...(persistedState as TState) }),
        }),
    );
    return Object.assign(store, {
        async loadAccountState(userId: string): Promise<void> {
            store.persist.setOptions({ name: `${userId}/${name}` });
            await store.persist.rehydrate();
            // After a read error, the state would still be that of the previous account.
            if (!store.persist.hasHydrated()) {
                store.setState(initialState);
            }
        },
        deleteAccountState(): void {
            store.setState(initialState);
            store.persist.clearStorage();
        },
    });
}
