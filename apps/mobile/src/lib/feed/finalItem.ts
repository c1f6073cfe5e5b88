import type { PhotoStatus } from './seenRules';

export const FINAL_KEY_PREFIX = 'final';

export type FinalItem =
    | { type: 'savedPostsEnd' | 'loading' | 'requestFailed' | 'noFollows' | 'caughtUp' }
    | { type: 'newPosts' | 'photosFailed' | 'photosLoading'; count: number };

type FinalItemConditions = {
    isOnline: boolean;
    isShowingCache: boolean;
    /** A page is missing, or the status is stale. */
    isIncomplete: boolean;
    hasRequestFailed: boolean;
    followingCount: number;
    newPostCount: number;
    /** One element per listed unseen post; undefined while its photo is loading. */
    unseenPhotoStatuses: (PhotoStatus | undefined)[];
};

/** Returns `caughtUp` only after every condition that could conceal an unseen post is excluded. */
export function selectFinalItem(conditions: FinalItemConditions): FinalItem {
    const { newPostCount, unseenPhotoStatuses } = conditions;
    const failedPhotoCount = unseenPhotoStatuses.filter((status) => status === 'failed').length;
    const loadingPhotoCount = unseenPhotoStatuses.filter((status) => status === undefined).length;

    if (!conditions.isOnline || conditions.isShowingCache) {
        return { type: 'savedPostsEnd' };
    }
    if (conditions.hasRequestFailed) {
        return { type: 'requestFailed' };
    }
    if (conditions.isIncomplete) {
        return { type: 'loading' };
    }
    if (conditions.followingCount === 0) {
        return { type: 'noFollows' };
    }
    if (newPostCount > 0) {
        return { type: 'newPosts', count: newPostCount };
    }
    if (failedPhotoCount > 0) {
        return { type: 'photosFailed', count: failedPhotoCount };
    }
    if (loadingPhotoCount > 0) {
        return { type: 'photosLoading', count: loadingPhotoCount };
    }
    return { type: 'caughtUp' };
}
