import { z } from 'zod';
import { idSchema, nextPageTokenSchema, timestampSchema } from './common.ts';
import { postPreviewSchema } from './posts.ts';
import { authorSchema } from './users.ts';

const notificationSchema = z.object({
    id: idSchema,
    /** A remote interaction has the same kinds, with `actor.isRemote` set. */
    kind: z.enum(['follow', 'request', 'like', 'comment']),
    actor: authorSchema,
    post: postPreviewSchema.nullable(),
    commentText: z.string().nullable(),
    isRead: z.boolean(),
    createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = z.object({
    notifications: z.array(notificationSchema),
    nextPageToken: nextPageTokenSchema,
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;

export const notificationsReadRequestSchema = z.object({ throughId: idSchema });

export const newNotificationFrameSchema = z.object({
    type: z.literal('notification.new'),
    notification: notificationSchema,
});
