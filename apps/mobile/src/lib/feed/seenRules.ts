import { MAX_FEED_COUNT } from '@shortroll/contracts/feed';

export const SEEN_VISIBLE_PERCENT = 50;
export const SEEN_DWELL_TIME_MS = 1000;

export type PhotoStatus = 'loaded' | 'prefetched' | 'failed';

/** By post id. A photo without a status is still loading. */
export type PhotoStatuses = Record<string, PhotoStatus>;

/** The posts that count as seen once the member has scrolled past the whole list. */
export function selectPostIdsWithPhoto(postIds: string[], photoStatuses: PhotoStatuses): string[] {
    return postIds.filter(
        (id) => photoStatuses[id] === 'loaded' || photoStatuses[id] === 'prefetched',
    );
}

export function selectUnseenPostIds(postIds: string[], seenPostIds: string[]): string[] {
    const seenPostIdSet = new Set(seenPostIds);
    return postIds.filter((postId) => !seenPostIdSet.has(postId));
}

/** The header's count: the server's, less the listed posts that it has not confirmed as seen. */
export function countRemainingPosts(
    listedPostIds: string[],
    { unseenCount, queuedPostIds }: { unseenCount: number; queuedPostIds: string[] },
): number {
    if (unseenCount >= MAX_FEED_COUNT) {
        return unseenCount;
    }
    const queuedCount = queuedPostIds.filter((postId) => listedPostIds.includes(postId)).length;
    return Math.max(0, unseenCount - queuedCount);
}
