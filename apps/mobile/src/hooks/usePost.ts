import type { PhotoDetails, Post } from '@shortroll/contracts/posts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getPost } from '@/api/posts';
import { getPosts } from '@/lib/feed/feedList';
import { syncListedPost, useFeedListStore } from '@/stores/feedListStore';
import { markPostsSeen } from '@/stores/seenStore';

/** `details` is absent while the post is the feed's copy. */
export type OpenedPost = Post & { details?: PhotoDetails };

/** The post of Post detail. It starts from the feed's copy, and opening it marks it seen. */
export function usePost(postId: string): UseQueryResult<OpenedPost> {
    const query = useQuery<OpenedPost>({
        queryKey: ['posts', postId],
        queryFn: () => getPost(postId),
        initialData: () => getPosts(useFeedListStore.getState()).find(({ id }) => id === postId),
    });
    const post = query.data;

    useEffect(() => {
        if (post) {
            markPostsSeen([post.id]);
            syncListedPost(post);
        }
    }, [post]);

    return query;
}
