import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { createActorReference } from './actors.ts';
import { comments } from './comments.ts';
import { posts } from './posts.ts';

export const notifications = sqliteTable(
    'notifications',
    {
        id: integer().primaryKey({ autoIncrement: true }),
        publicId: text().notNull().unique(),
        userId: createActorReference(),
        /** The account that followed, liked or commented. */
        actorId: createActorReference(),
        kind: text({ enum: ['follow', 'request', 'like', 'comment'] }).notNull(),
        postId: integer().references(() => posts.id, { onDelete: 'cascade' }),
        commentId: integer().references(() => comments.id, { onDelete: 'cascade' }),
        isRead: integer({ mode: 'boolean' }).notNull().default(false),
        createdAt: integer().notNull(),
    },
    (table) => [
        index('notifications_user').on(table.userId),
        index('notifications_unread').on(table.userId, table.isRead),
        index('notifications_actor').on(table.actorId, table.userId),
        index('notifications_post').on(table.postId),
        index('notifications_comment').on(table.commentId),
        uniqueIndex('notifications_like')
            .on(table.actorId, table.postId)
            .where(sql`kind = 'like'`),
    ],
);
