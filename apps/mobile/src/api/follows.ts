import type { FollowState, UserPage } from '@shortroll/contracts/users';
import { sendRequest } from './client';

export type FollowRequestAnswer = 'accept' | 'decline';

export function createFollow(userId: string): Promise<{ state: FollowState }> {
    return sendRequest('PUT', `/users/${userId}/follow`);
}

export function deleteFollow(userId: string): Promise<void> {
    return sendRequest('DELETE', `/users/${userId}/follow`);
}

export function listFollowers(pageToken: string | null): Promise<UserPage> {
    return sendRequest('GET', '/me/followers', { params: { pageToken } });
}

export function listFollowees(pageToken: string | null): Promise<UserPage> {
    return sendRequest('GET', '/me/following', { params: { pageToken } });
}

export function removeFollower(userId: string): Promise<void> {
    return sendRequest('DELETE', `/me/followers/${userId}`);
}

export function listFollowRequests(pageToken: string | null): Promise<UserPage> {
    return sendRequest('GET', '/follow-requests', { params: { pageToken } });
}

export function answerFollowRequest(userId: string, answer: FollowRequestAnswer): Promise<void> {
    return sendRequest('POST', `/follow-requests/${userId}/${answer}`);
}
