import { pageQuerySchema, unreadCountSchema } from '@shortroll/contracts/common';
import {
    notificationPageSchema,
    notificationsReadRequestSchema,
} from '@shortroll/contracts/notifications';
import type { App } from '../../http/App.ts';
import { countUnreadNotifications, listNotifications } from './notificationQueries.ts';
import { markNotificationsRead, subscribeNotificationsToEvents } from './notifications.ts';

export function registerNotificationsModule(app: App): void {
    const { db } = app.context;

    subscribeNotificationsToEvents(app.context);

    app.get(
        '/notifications',
        { schema: { querystring: pageQuerySchema, response: { 200: notificationPageSchema } } },
        ({ viewer, query }) => listNotifications(db, viewer.id, query.pageToken),
    );

    app.get(
        '/notifications/unread-count',
        { schema: { response: { 200: unreadCountSchema } } },
        ({ viewer }) => ({ unreadCount: countUnreadNotifications(db, viewer.id) }),
    );

    app.post(
        '/notifications/read',
        { schema: { body: notificationsReadRequestSchema } },
        ({ viewer, body }, reply) => {
            markNotificationsRead(db, viewer.id, body.throughId);
            reply.code(204).send();
        },
    );
}
