import type { Frame, FrameSchema } from '@shortroll/contracts/realtime';
import { useEffect, useEffectEvent } from 'react';
import { connectRealtime, subscribeToFrames, useRealtimeStore } from '@/api/realtime';
import { useSession } from '@/contexts/SessionContext';
import { queryClient } from '@/lib/queryClient';
import { useIsOnline } from './useDeviceState';

export function useRealtimeConnection(): void {
    const { token } = useSession();
    const isOnline = useIsOnline();
    const failureCount = useRealtimeStore((state) => state.failureCount);

    useEffect(() => (isOnline ? connectRealtime(token) : undefined), [isOnline, token]);

    // The server also closes the socket when it suspends the account or ends the session.
    useEffect(() => {
        if (failureCount > 0) {
            void queryClient.invalidateQueries({ queryKey: ['me'] });
        }
    }, [failureCount]);
}

/** Loads what the queries below `rootKey` missed while no socket was open. */
export function useRefetchOnConnect(rootKey: string): void {
    const socket = useRealtimeStore((state) => state.socket);
    useEffect(() => {
        if (socket) {
            void queryClient.invalidateQueries({ queryKey: [rootKey] });
        }
    }, [rootKey, socket]);
}

export function useRealtimeFrame<TFrame extends Frame>(
    schema: FrameSchema<TFrame>,
    onFrame: (frame: TFrame) => void,
): void {
    const handleFrame = useEffectEvent(onFrame);
    useEffect(() => subscribeToFrames(schema, (frame) => handleFrame(frame)), [schema]);
}
