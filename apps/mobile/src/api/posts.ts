import type { Post, PostPage, PostWithDetails } from '@shortroll/contracts/posts';
import type { PublishRequest } from '@shortroll/contracts/publishing';
import { sendRequest } from './client';

export function publishPost(request: PublishRequest): Promise<Post> {
    return sendRequest('POST', '/posts', { data: request });
}

export function getPost(postId: string): Promise<PostWithDetails> {
    return sendRequest('GET', `/posts/${postId}`);
}

export function updateCaption(postId: string, caption: string): Promise<Post> {
    return sendRequest('PATCH', `/posts/${postId}`, { data: { caption } });
}

export function deletePost(postId: string): Promise<void> {
    return sendRequest('DELETE', `/posts/${postId}`);
}

export function listUserPosts(userId: string, pageToken: string | null): Promise<PostPage> {
    return sendRequest('GET', `/users/${userId}/posts`, { params: { pageToken } });
}

export function setPostLiked(postId: string, isLiked: boolean): Promise<void> {
    return sendRequest(isLiked ? 'PUT' : 'DELETE', `/posts/${postId}/like`);
}
