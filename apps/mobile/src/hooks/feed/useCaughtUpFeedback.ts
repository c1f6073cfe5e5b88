import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useFeedViewStore } from '@/stores/feedViewStore';
import type { FinalRow } from './useFinalRow';

/** Plays one haptic and one announcement per list, when its caught-up card is first reached. */
export function useCaughtUpFeedback(finalRow: FinalRow): void {
    const { haptics } = useDeviceServices();
    const isFocused = useIsFocused();
    const refreshCount = useFeedViewStore((view) => view.refreshCount);
    const isVisible = useFeedViewStore((view) => view.visibleKeys.includes(finalRow.key));
    const isReached = isFocused && isVisible && finalRow.item.type === 'caughtUp';
    const announcedRefreshCountRef = useRef<number>(null);

    useEffect(() => {
        if (isReached && announcedRefreshCountRef.current !== refreshCount) {
            announcedRefreshCountRef.current = refreshCount;
            haptics.playLightImpact();
            AccessibilityInfo.announceForAccessibility("You're all caught up");
        }
    }, [haptics, isReached, refreshCount]);
}
