import { useEffect } from 'react';
import { isNearListEnd } from '@/lib/feed/refreshPolicy';
import { useFeedViewStore } from '@/stores/feedViewStore';
import { loadNextPage } from '@/sync/feedSync';
import { useIsOnline } from '../useDeviceState';
import type { Feed } from './useFeed';

/** Requests the next page before the member reaches it. */
export function useNextPageLoading({ rows, nextPageToken }: Feed): void {
    const isOnline = useIsOnline();
    const isPageNeeded = useFeedViewStore(
        (view) =>
            view.source === 'server' &&
            !view.hasRequestFailed &&
            isNearListEnd(rows, view.visibleKeys),
    );

    useEffect(() => {
        if (isOnline && isPageNeeded && nextPageToken !== null) {
            loadNextPage(nextPageToken);
        }
    }, [isOnline, isPageNeeded, nextPageToken]);
}
