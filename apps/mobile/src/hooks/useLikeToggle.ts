import type { Post } from '@shortroll/contracts/posts';
import pLimit from 'p-limit';
import { setPostLiked } from '@/api/posts';
import { queryClient } from '@/lib/queryClient';
import { syncListedPost } from '@/stores/feedListStore';
import { useErrorDialog } from './useErrorDialog';

/** Prevents a quick unlike from overtaking its like. */
const sendInOrder = pLimit(1);

function showLikeState(post: Post): void {
    const { isLiked, likeCount } = post;
    syncListedPost(post);
    queryClient.setQueryData<Post>(
        ['posts', post.id],
        (cachedPost) => cachedPost && { ...cachedPost, isLiked, likeCount },
    );
}

/** Returns a callback that toggles the like optimistically and rolls it back on failure. */
export function useLikeToggle(post: Post): () => void {
    const showError = useErrorDialog("Couldn't save your like");

    return () => {
        const isLiked = !post.isLiked;
        showLikeState({ ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) });
        sendInOrder(() => setPostLiked(post.id, isLiked)).catch((error: unknown) => {
            showLikeState(post);
            showError(error);
        });
    };
}
