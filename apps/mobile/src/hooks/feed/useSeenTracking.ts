import { useIsFocused } from 'expo-router';
import { useShallow } from 'zustand/react/shallow';
import { selectPostIdsWithPhoto } from '@/lib/feed/seenRules';
import { useFeedViewStore } from '@/stores/feedViewStore';
import { markPostsSeen } from '@/stores/seenStore';
import { useIsForeground } from '../useDeviceState';
import { useDwellTimers } from './useDwellTimers';
import type { Feed } from './useFeed';
import type { FinalRow } from './useFinalRow';

/** Marks a post seen after a dwell on its loaded card, or on the final item below the last page. */
export function useSeenTracking(feed: Feed, finalRow: FinalRow): void {
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();
    const isOnScreen = isFocused && isForeground;

    const visiblePostIds = useFeedViewStore(
        useShallow((view) =>
            view.visibleKeys.filter((key) => view.photoStatuses[key] === 'loaded'),
        ),
    );
    useDwellTimers(isOnScreen ? visiblePostIds : [], (postId) => markPostsSeen([postId]));

    const isFinalRowVisible = useFeedViewStore((view) => view.visibleKeys.includes(finalRow.key));
    const isAtEnd = isOnScreen && isFinalRowVisible && feed.isLastPageLoaded;
    useDwellTimers(isAtEnd ? [finalRow.key] : [], () => {
        const { photoStatuses } = useFeedViewStore.getState();
        markPostsSeen(selectPostIdsWithPhoto(feed.postIds, photoStatuses));
    });
}
