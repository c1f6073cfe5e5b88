import type { CurrentUser, Profile, ProfileUpdate, SearchResult } from '@shortroll/contracts/users';
import { API_URL } from '@/constants/environment';
import type { RemoteFile } from '@/services/types';
import { getAuthHeaders } from '@/stores/sessionStore';
import { sendRequest } from './client';

export function getCurrentUser(): Promise<CurrentUser> {
    return sendRequest('GET', '/me');
}

export function updateCurrentUser(update: ProfileUpdate): Promise<CurrentUser> {
    return sendRequest('PATCH', '/me', { data: update });
}

/** Has no abort signal: a concurrent request's 401 can end the session before this one returns. */
export function deleteCurrentUser(handle: string): Promise<void> {
    return sendRequest('DELETE', '/me', { data: { handle }, signal: undefined });
}

export function getExportSource(token: string): RemoteFile {
    return { uri: `${API_URL}/me/export`, headers: getAuthHeaders(token) };
}

export function getProfile(userId: string): Promise<Profile> {
    return sendRequest('GET', `/users/${userId}`);
}

export function searchUsers(query: string): Promise<SearchResult> {
    return sendRequest('GET', '/users', { params: { query } });
}
