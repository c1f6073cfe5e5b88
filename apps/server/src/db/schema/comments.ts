import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createActorReference } from './actors.ts';
import { createPostReference } from './posts.ts';

export const comments = sqliteTable(
    'comments',
    {
        id: integer().primaryKey({ autoIncrement: true }),
        publicId: text().notNull().unique(),
        postId: createPostReference(),
        authorId: createActorReference(),
        createdAt: integer().notNull(),
        text: text().notNull(),
    },
    (table) => [
        index('comments_post').on(table.postId),
        index('comments_author').on(table.authorId),
    ],
);
export type CommentRow = typeof comments.$inferSelect;
