import { create } from 'zustand';
import type { PhotoStatus, PhotoStatuses } from '@/lib/feed/seenRules';

/** State of the open Feed screen. It is reset on cold start and never persisted. */
type FeedViewState = {
    /** Origin of the listed pages. While it is `none`, the cached pages are not shown yet. */
    source: 'none' | 'cache' | 'server';
    /** Number of times that a first page has replaced the list. */
    refreshCount: number;
    hasRefreshFailed: boolean;
    /** The last page, refresh or status request failed. */
    hasRequestFailed: boolean;
    /** `newPostCount` may be out of date, and a status request is pending. */
    isStatusStale: boolean;
    newPostCount: number;
    hasScrolled: boolean;
    /** Keys of the rows that are at least 50% visible. */
    visibleKeys: string[];
    photoStatuses: PhotoStatuses;
    cardHeights: Record<string, number>;
};

export const useFeedViewStore = create<FeedViewState>(() => ({
    source: 'none',
    refreshCount: 0,
    hasRefreshFailed: false,
    hasRequestFailed: false,
    isStatusStale: false,
    newPostCount: 0,
    hasScrolled: false,
    visibleKeys: [],
    photoStatuses: {},
    cardHeights: {},
}));

export function resetFeedView(): void {
    useFeedViewStore.setState(useFeedViewStore.getInitialState());
}

export function setPhotoStatus(postId: string, status: PhotoStatus): void {
    useFeedViewStore.setState(({ photoStatuses }) => ({
        photoStatuses: { ...photoStatuses, [postId]: status },
    }));
}

/** Does not overwrite a status that the post's card reported during the prefetch. */
export function setPrefetchResult(postId: string, isCached: boolean): void {
    useFeedViewStore.setState(({ photoStatuses }) => ({
        photoStatuses: { [postId]: isCached ? 'prefetched' : 'failed', ...photoStatuses },
    }));
}

export function retryFailedPhotos(): void {
    const statuses = Object.entries(useFeedViewStore.getState().photoStatuses);
    const photoStatuses = Object.fromEntries(statuses.filter(([, status]) => status !== 'failed'));
    useFeedViewStore.setState({ photoStatuses });
}

export function setCardHeight(postId: string, height: number): void {
    useFeedViewStore.setState(({ cardHeights }) => ({
        cardHeights: { ...cardHeights, [postId]: height },
    }));
}
