import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, type Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { queryClient } from '@/lib/queryClient';

let stopPersisting: (() => void) | undefined;

function getStorageKey(userId: string): string {
    return `${userId}/queries`;
}

function clearQueries(): void {
    stopPersisting?.();
    stopPersisting = undefined;
    queryClient.removeQueries();
}

/** Persists the conversation list and the own profile, so that those tabs open offline. */
export async function loadAccountQueries(userId: string): Promise<void> {
    const persistedKeys = [
        ['conversations', 'list'],
        ['users', userId],
    ];
    // The default keeps only successful queries, so one failed refetch would erase the data.
    function shouldDehydrateQuery(query: Query): boolean {
        return (
            query.state.data !== undefined &&
            persistedKeys.some((queryKey) => matchQuery({ queryKey }, query))
        );
    }

    // The persister throttles its writes, and a late one would recreate the item after sign-out.
    async function setItem(key: string, value: string): Promise<void> {
        if (stopPersisting === unsubscribe) {
            await AsyncStorage.setItem(key, value);
        }
    }

    clearQueries();
    const [unsubscribe, restoration] = persistQueryClient({
        queryClient,
        maxAge: Infinity,
        dehydrateOptions: { shouldDehydrateQuery },
        persister: createAsyncStoragePersister({
            storage: {
                getItem: AsyncStorage.getItem,
                removeItem: AsyncStorage.removeItem,
                setItem,
            },
            key: getStorageKey(userId),
            // An axios error contains the request's Authorization header.
            serialize: (client) =>
                JSON.stringify(client, (key, value) =>
                    key === 'error' || key === 'fetchFailureReason' ? null : value,
                ),
        }),
    });
    stopPersisting = unsubscribe;
    // An unreadable cache is discarded.
    await Promise.allSettled([restoration]);
}

export function deleteAccountQueries(userId: string): Promise<void> {
    clearQueries();
    return AsyncStorage.removeItem(getStorageKey(userId));
}
