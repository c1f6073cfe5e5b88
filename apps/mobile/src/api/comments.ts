import type { Comment, CommentPage } from '@shortroll/contracts/comments';
import { sendRequest } from './client';

export function listComments(postId: string, pageToken: string | null): Promise<CommentPage> {
    return sendRequest('GET', `/posts/${postId}/comments`, { params: { pageToken } });
}

export function createComment(postId: string, text: string): Promise<Comment> {
    return sendRequest('POST', `/posts/${postId}/comments`, { data: { text } });
}

export function deleteComment(commentId: string): Promise<void> {
    return sendRequest('DELETE', `/comments/${commentId}`);
}
