import { integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { createActorReference } from './actors.ts';
import { createPostReference } from './posts.ts';

/** WITHOUT ROWID in the migration SQL, so a feed page is one range of the primary key. */
export const feedEntries = sqliteTable(
    'feed_entries',
    {
        userId: createActorReference(),
        isSeen: integer({ mode: 'boolean' }).notNull(),
        createdAt: integer().notNull(),
        postId: createPostReference(),
    },
    (table) => [
        primaryKey({ columns: [table.userId, table.isSeen, table.createdAt, table.postId] }),
        uniqueIndex('feed_entries_post').on(table.postId, table.userId),
    ],
);

/** The greatest (createdAt, postId) seen. No foreign key: the cursor outlives a deleted post. */
export const feedCursors = sqliteTable('feed_cursors', {
    userId: createActorReference().primaryKey(),
    createdAt: integer().notNull(),
    postId: integer().notNull(),
    postPublicId: text().notNull(),
});
