import { useEffect } from 'react';
import { flushSeenQueue } from '@/sync/feedSync';
import { useIsForeground, useIsOnline } from '../useDeviceState';

const FLUSH_INTERVAL_MS = 2000;

/** Flushes periodically, on reconnect, and when the app enters or leaves the background. */
export function useSeenQueueFlush(): void {
    const isOnline = useIsOnline();
    const isForeground = useIsForeground();

    useEffect(() => {
        if (!isOnline) {
            return;
        }
        void flushSeenQueue();
        const flushTimer = setInterval(flushSeenQueue, FLUSH_INTERVAL_MS);
        return () => clearInterval(flushTimer);
    }, [isOnline, isForeground]);
}
