import { type Session, sessionSchema } from '@shortroll/contracts/auth';
import { logOut } from '@/api/auth';
import { deleteCurrentUser } from '@/api/users';
import type { DeviceServices, SecureStorage } from '@/services/types';
import { resetDraft } from '@/stores/draftStore';
import { useFeedListStore } from '@/stores/feedListStore';
import { resetFeedView } from '@/stores/feedViewStore';
import { removeQueuedMessage, useMessageQueueStore } from '@/stores/messageQueueStore';
import { useSeenStore } from '@/stores/seenStore';
import { clearSession, useSessionStore } from '@/stores/sessionStore';
import { removeQueuedPost, useUploadQueueStore } from '@/stores/uploadQueueStore';
import { sendSeenQueue } from './feedRequests';
import { deleteAccountQueries, loadAccountQueries } from './queryPersistence';

const SESSION_STORAGE_KEY = 'session';
const ACCOUNT_STORES = [useFeedListStore, useSeenStore, useUploadQueueStore, useMessageQueueStore];

/** Replaces all in-memory state with the account's own before any of its screens renders. */
export async function startSession(session: Session): Promise<void> {
    resetFeedView();
    resetDraft();
    await loadAccountQueries(session.user.id);
    await Promise.all(ACCOUNT_STORES.map((store) => store.loadAccountState(session.user.id)));
    useSessionStore.setState({ session });
}

export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
    const sessionJson = await secureStorage.getItem(SESSION_STORAGE_KEY);
    if (sessionJson !== null) {
        await startSession(sessionSchema.parse(JSON.parse(sessionJson)));
    }
}

/** Writes each change of the session to `secureStorage`. Returns the unsubscriber. */
export function storeSessionChanges(secureStorage: SecureStorage): () => void {
    return useSessionStore.subscribe(({ session }) => {
        void (session
            ? secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
            : secureStorage.removeItem(SESSION_STORAGE_KEY));
    });
}

/** Ends the session on this device and deletes the account's caches and queues. */
async function deleteLocalAccount(services: DeviceServices, userId: string): Promise<void> {
    await deleteAccountQueries(userId);
    clearSession();
    for (const { clientId } of useMessageQueueStore.getState().messages) {
        removeQueuedMessage(services.files, clientId);
    }
    for (const post of useUploadQueueStore.getState().posts) {
        removeQueuedPost(services.files, post);
    }
    ACCOUNT_STORES.forEach((store) => store.deleteAccountState());
    services.files.deleteDownloads();
    await services.imageCache.clearImages();
    await services.localNotifications.clearNotifications();
}

export async function signOut(services: DeviceServices, userId: string): Promise<void> {
    // Both requests are best effort: signing out must also work offline.
    await Promise.allSettled([sendSeenQueue().finally(logOut)]);
    await deleteLocalAccount(services, userId);
}

export async function deleteAccount(
    services: DeviceServices,
    userId: string,
    handle: string,
): Promise<void> {
    await deleteCurrentUser(handle);
    await deleteLocalAccount(services, userId);
}
