import type { Post } from '@shortroll/contracts/posts';
import { type FeedList, selectCachedList, updateListedPost } from '@/lib/feed/feedList';
import { createAccountStore } from './accountStore';

export const useFeedListStore = createAccountStore<FeedList>(
    'feed',
    { pages: [], summary: null },
    selectCachedList,
);

/** Copies only the fields that cannot change a card's height, so the list does not move. */
export function syncListedPost({ id, isLiked, likeCount, commentCount }: Post): void {
    useFeedListStore.setState((list) =>
        updateListedPost(list, id, { isLiked, likeCount, commentCount }),
    );
}
