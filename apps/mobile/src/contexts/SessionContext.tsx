import type { Session } from '@shortroll/contracts/auth';
import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { useSessionStore } from '@/stores/sessionStore';

const SessionContext = createContext<Session | null>(null);

/** Renders its children only while a session exists, so `useSession` never returns null. */
export function SessionBoundary({ children }: PropsWithChildren): ReactNode {
    const session = useSessionStore((state) => state.session);
    return session && <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
    const session = use(SessionContext);
    if (!session) {
        throw new Error('useSession must be called below SessionBoundary');
    }
    return session;
}
