import type { Post, PostPage } from '@shortroll/contracts/posts';
import type { PublishRequest } from '@shortroll/contracts/publishing';
import { sendRequest } from './client';

export function publishPost(request: PublishRequest): Promise<Post> {
    return sendRequest('POST', '/posts', { data: request });
}

export function getPost(postId: string): Promise<Post> {
    return sendRequest('GET', `/posts/${postId}`);
}

export function listUserPosts(userId: string, pageToken: string | null): Promise<PostPage> {
    return sendRequest('GET', `/users/${userId}/posts`, { params: { pageToken } });
}

export function setPostLiked(postId: string, isLiked: boolean): Promise<void> {
    return sendRequest(isLiked ? 'PUT' : 'DELETE', `/posts/${postId}/like`);
}
