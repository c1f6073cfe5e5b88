import type { Session } from '@shortroll/contracts/auth';
import type { CurrentUser } from '@shortroll/contracts/users';
import { create } from 'zustand';

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

let sessionAbortController = new AbortController();

/** Aborts when the session ends, so that no late response reaches the next account's stores. */
export function getSessionSignal(): AbortSignal {
    return sessionAbortController.signal;
}

export function clearSession(): void {
    sessionAbortController.abort();
    sessionAbortController = new AbortController();
    useSessionStore.setState({ session: null });
}

export function setCurrentUser(user: CurrentUser): void {
    const { session } = useSessionStore.getState();
    if (session?.user.id === user.id) {
        useSessionStore.setState({ session: { ...session, user } });
    }
}

export function getAuthHeaders(token: string | undefined): Record<string, string> {
    return token ? { Authorization: `Bearer ${token}` } : {};
}
