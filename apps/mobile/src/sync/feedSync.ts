import { onlineManager } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { getFeedPage, reportAllPostsSeen } from '@/api/feed';
import { appendPage, clearUnseenLabels, getNextPageToken } from '@/lib/feed/feedList';
import { useFeedListStore } from '@/stores/feedListStore';
import { useFeedViewStore } from '@/stores/feedViewStore';
import { useSeenStore } from '@/stores/seenStore';
import { loadStatus, replaceList, requestFirstPage, sendSeenQueue } from './feedRequests';

const CACHE_FALLBACK_DELAY_MS = 3000;

/** Feed requests run one at a time, so each response applies to the list that its request saw. */
const runExclusively = pLimit(1);
let isStatusCheckQueued = false;
let isFlushPending = false;

/** Resolves to whether `loadData` succeeded. After a failure, the final item offers Retry. */
function runListRequest(loadData: () => Promise<void>): Promise<boolean> {
    return runExclusively(async () => {
        try {
            await loadData();
            // A change signalled during the request keeps the status stale until its own check.
            if (!isStatusCheckQueued && !useFeedViewStore.getState().hasRequestFailed) {
                useFeedViewStore.setState({ isStatusStale: false });
            }
            return true;
        } catch {
            useFeedViewStore.setState({ hasRequestFailed: true });
            return false;
        }
    });
}

/** Has no effect after a first page has arrived, or if nothing is cached. */
export function showCachedPages(): void {
    const list = useFeedListStore.getState();
    if (useFeedViewStore.getState().source === 'none' && list.pages.length > 0) {
        useFeedListStore.setState(clearUnseenLabels(list, useSeenStore.getState().seenPostIds));
        useFeedViewStore.setState({ source: 'cache', hasScrolled: false });
    }
}

/** Cold start: falls back to the cached pages if the first page fails or is slow. */
export async function startFeed(): Promise<void> {
    const fallbackDelayMs = onlineManager.isOnline() ? CACHE_FALLBACK_DELAY_MS : 0;
    const fallbackTimer = setTimeout(showCachedPages, fallbackDelayMs);
    const isLoaded = await runListRequest(async () => {
        const page = await requestFirstPage();
        const { source, hasScrolled } = useFeedViewStore.getState();
        if (source === 'cache' && hasScrolled) {
            await loadStatus();
        } else {
            replaceList(page);
        }
    });
    clearTimeout(fallbackTimer);
    if (!isLoaded) {
        useFeedViewStore.setState({ hasRefreshFailed: true });
        showCachedPages();
    }
}

/** A failed refresh keeps the current list. */
export async function refreshFeed(): Promise<void> {
    const isLoaded = await runListRequest(async () => replaceList(await requestFirstPage()));
    useFeedViewStore.setState({ hasRefreshFailed: !isLoaded });
}

/** Has no effect unless `pageToken` is still the list's next token when the request can start. */
export function loadNextPage(pageToken: string): void {
    void runListRequest(async () => {
        if (pageToken !== getNextPageToken(useFeedListStore.getState())) {
            return;
        }
        const page = await getFeedPage(pageToken);
        if (page.nextPageToken === null) {
            // A post can have arrived above or between the earlier pages.
            invalidateFeedStatus();
        }
        const { seenPostIds } = useSeenStore.getState();
        useFeedListStore.setState((list) => appendPage(list, page, seenPostIds));
    });
}

/** Calls made before the request starts share it. Loads the first page if there is none yet. */
export function checkFeedStatus(): void {
    if (isStatusCheckQueued) {
        return;
    }
    isStatusCheckQueued = true;
    void runListRequest(async () => {
        isStatusCheckQueued = false;
        if (useFeedViewStore.getState().source === 'none') {
            replaceList(await requestFirstPage());
        } else {
            await loadStatus();
        }
    });
}

/** Like `checkFeedStatus`, and withdraws the caught-up card until the response arrives. */
export function invalidateFeedStatus(): void {
    useFeedViewStore.setState({ isStatusStale: true, hasRequestFailed: false });
    checkFeedStatus();
}

/** After a failure the ids stay queued for the next call. */
export async function flushSeenQueue(): Promise<void> {
    if (isFlushPending) {
        return;
    }
    isFlushPending = true;
    await Promise.allSettled([runExclusively(sendSeenQueue)]);
    isFlushPending = false;
}

export async function markAllPostsSeen(throughCreatedAt: string): Promise<void> {
    await runExclusively(() => reportAllPostsSeen(throughCreatedAt));
    await refreshFeed();
}
