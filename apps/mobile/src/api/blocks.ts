import type { UserPage } from '@shortroll/contracts/users';
import { sendRequest } from './client';

export function listBlockedUsers(pageToken: string | null): Promise<UserPage> {
    return sendRequest('GET', '/me/blocks', { params: { pageToken } });
}

export function createBlock(userId: string): Promise<void> {
    return sendRequest('PUT', `/users/${userId}/block`);
}

export function deleteBlock(userId: string): Promise<void> {
    return sendRequest('DELETE', `/users/${userId}/block`);
}
