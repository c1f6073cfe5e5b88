import type { FeedSummary } from '@shortroll/contracts/feed';
import type { Post } from '@shortroll/contracts/posts';
import { useMemo } from 'react';
import {
    type FeedList,
    type FeedRow,
    getNextPageToken,
    getPosts,
    getRows,
} from '@/lib/feed/feedList';
import { useFeedListStore } from '@/stores/feedListStore';
import { useFeedViewStore } from '@/stores/feedViewStore';

const EMPTY_LIST: FeedList = { pages: [], summary: null };

export type Feed = {
    rows: FeedRow[];
    posts: Post[];
    postIds: string[];
    summary: FeedSummary | null;
    nextPageToken: string | null;
    isLastPageLoaded: boolean;
};

/** The list on screen. It is empty until the first page arrives or the cache is shown. */
export function useFeed(): Feed {
    const isListShown = useFeedViewStore((view) => view.source !== 'none');
    const list = useFeedListStore((storedList) => (isListShown ? storedList : EMPTY_LIST));

    return useMemo(() => {
        const posts = getPosts(list);
        const nextPageToken = getNextPageToken(list);
        return {
            rows: getRows(list),
            posts,
            postIds: posts.map((post) => post.id),
            summary: list.summary,
            nextPageToken,
            isLastPageLoaded: list.pages.length > 0 && nextPageToken === null,
        };
    }, [list]);
}
