import type { UnreadCount } from '@shortroll/contracts/common';
import type { NotificationPage } from '@shortroll/contracts/notifications';
import { sendRequest } from './client';

export function listNotifications(pageToken: string | null): Promise<NotificationPage> {
    return sendRequest('GET', '/notifications', { params: { pageToken } });
}

export function countUnreadNotifications(): Promise<UnreadCount> {
    return sendRequest('GET', '/notifications/unread-count');
}

export function markNotificationsRead(throughId: string): Promise<void> {
    return sendRequest('POST', '/notifications/read', { data: { throughId } });
}
