import type { CurrentUser, Profile, ProfileUpdate, UserList } from '@shortroll/contracts/users';
import { sendRequest } from './client';

export function getCurrentUser(): Promise<CurrentUser> {
    return sendRequest('GET', '/me');
}

export function updateCurrentUser(update: ProfileUpdate): Promise<CurrentUser> {
    return sendRequest('PATCH', '/me', { data: update });
}

export function getProfile(userId: string): Promise<Profile> {
    return sendRequest('GET', `/users/${userId}`);
}

export function searchUsers(query: string): Promise<UserList> {
    return sendRequest('GET', '/users', { params: { query } });
}
