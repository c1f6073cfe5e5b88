import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { FINAL_KEY_PREFIX, type FinalItem, selectFinalItem } from '@/lib/feed/finalItem';
import { selectUnseenPostIds } from '@/lib/feed/seenRules';
import { useFeedViewStore } from '@/stores/feedViewStore';
import { useSeenStore } from '@/stores/seenStore';
import { useIsOnline } from '../useDeviceState';
import type { Feed } from './useFeed';

/** A data row, because a list footer receives no viewability events. */
export type FinalRow = { type: 'final'; key: string; item: FinalItem };

export function useFinalRow(feed: Feed): FinalRow {
    const isOnline = useIsOnline();
    const seenPostIds = useSeenStore((state) => state.seenPostIds);
    const refreshCount = useFeedViewStore((view) => view.refreshCount);
    const unseenPostIds = selectUnseenPostIds(feed.postIds, seenPostIds);

    const item = useFeedViewStore(
        useShallow((view) =>
            selectFinalItem({
                isOnline,
                isShowingCache: view.source === 'cache',
                isIncomplete: !feed.isLastPageLoaded || view.isStatusStale,
                hasRequestFailed: view.hasRequestFailed,
                followingCount: feed.summary?.followingCount ?? 0,
                newPostCount: view.newPostCount,
                unseenPhotoStatuses: unseenPostIds.map((postId) => view.photoStatuses[postId]),
            }),
        ),
    );

    // A new key restarts the dwell timer, so time spent below an earlier list marks nothing.
    const key = [FINAL_KEY_PREFIX, refreshCount, feed.nextPageToken, item.type].join(':');
    return useMemo(() => ({ type: 'final', key, item }), [key, item]);
}
