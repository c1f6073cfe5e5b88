import { useEffect, useEffectEvent } from 'react';
import { getBackoffDelayMs } from '@/lib/backoff';
import { useIsOnline } from './useDeviceState';

/**
 * Sends the head of a queue while the device is online, and retries with backoff whenever
 * `sendItem` rejects. Going offline, or a change of `headId`, aborts the attempt.
 */
export function useQueueWorker(
    headId: string | undefined,
    sendItem: (itemId: string, signal: AbortSignal) => Promise<void>,
): void {
    const isOnline = useIsOnline();
    const sendHead = useEffectEvent(sendItem);

    useEffect(() => {
        const controller = new AbortController();
        let retryTimer: ReturnType<typeof setTimeout> | undefined;

        function startAttempt(itemId: string, attemptNumber: number): void {
            sendHead(itemId, controller.signal).catch(() => {
                if (!controller.signal.aborted) {
                    const delayMs = getBackoffDelayMs(attemptNumber);
                    retryTimer = setTimeout(() => startAttempt(itemId, attemptNumber + 1), delayMs);
                }
            });
        }

        if (isOnline && headId !== undefined) {
            startAttempt(headId, 1);
        }
        return () => {
            controller.abort();
            clearTimeout(retryTimer);
        };
    }, [headId, isOnline]);
}
