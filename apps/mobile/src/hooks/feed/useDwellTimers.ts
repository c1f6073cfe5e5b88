import { useEffect, useEffectEvent, useRef } from 'react';
import { SEEN_DWELL_TIME_MS } from '@/lib/feed/seenRules';

/**
 * Calls `onDwell` for a key that stays in `keys` for SEEN_DWELL_TIME_MS without interruption.
 * FlatList's `minimumViewTime` cannot do this: it restarts whenever another row becomes visible.
 */
export function useDwellTimers(keys: string[], onDwell: (key: string) => void): void {
    const timersRef = useRef(new Map<string, ReturnType<typeof setTimeout>>());
    const handleDwell = useEffectEvent(onDwell);

    useEffect(() => {
        const timers = timersRef.current;
        for (const [key, timer] of timers) {
            if (!keys.includes(key)) {
                clearTimeout(timer);
                timers.delete(key);
            }
        }
        for (const key of keys.filter((candidate) => !timers.has(candidate))) {
            timers.set(
                key,
                setTimeout(() => handleDwell(key), SEEN_DWELL_TIME_MS),
            );
        }
    }, [keys]);

    useEffect(() => {
        const timers = timersRef.current;
        return () => {
            timers.forEach((timer) => clearTimeout(timer));
            timers.clear();
        };
    }, []);
}
