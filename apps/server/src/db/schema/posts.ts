import type { RemotePostInfo } from '@shortroll/contracts/posts';
import { index, integer, primaryKey, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';
import { createActorReference, type ReferenceColumn } from './actors.ts';

export const posts = sqliteTable(
    'posts',
    {
        id: integer().primaryKey({ autoIncrement: true }),
        authorId: createActorReference(),
        /** A `deleted` row exists only until its purge job has run. */
        status: text({ enum: ['published', 'hidden', 'deleted'] })
            .notNull()
            .default('published'),
        visibility: text({ enum: ['followers', 'public'] }).notNull(),
        createdAt: integer().notNull(),
        publicId: text().notNull().unique(),
        /** Idempotency key from the author's device. Null for a remote post. */
        clientId: text(),
        imageKey: text().notNull(),
        width: integer().notNull(),
        height: integer().notNull(),
        thumbhash: text().notNull(),
        filterId: integer(),
        filterIntensity: integer().notNull().default(100),
        originVerified: integer({ mode: 'boolean' }).notNull().default(false),
        ambientAudioKey: text(),
        voiceNoteKey: text(),
        /** Triggers maintain these four counts. */
        localLikeCount: integer().notNull().default(0),
        remoteLikeCount: integer().notNull().default(0),
        localCommentCount: integer().notNull().default(0),
        remoteCommentCount: integer().notNull().default(0),
        caption: text().notNull().default(''),
        altText: text(),
        remoteInfo: text({ mode: 'json' }).$type<RemotePostInfo>(),
    },
    (table) => [
        index('posts_author').on(table.authorId, table.createdAt),
        unique('posts_client_id').on(table.authorId, table.clientId),
    ],
);
export type PostRow = typeof posts.$inferSelect;

/** A required foreign key column whose row is deleted with the post. */
export function createPostReference(): ReferenceColumn {
    return integer()
        .notNull()
        .references(() => posts.id, { onDelete: 'cascade' });
}

/** Prevents a retried upload from publishing a deleted post again. */
export const deletedPosts = sqliteTable(
    'deleted_posts',
    { authorId: createActorReference(), clientId: text().notNull() },
    (table) => [primaryKey({ columns: [table.authorId, table.clientId] })],
);

/** WITHOUT ROWID in the migration SQL. */
export const likes = sqliteTable(
    'likes',
    {
        actorId: createActorReference(),
        postId: createPostReference(),
        createdAt: integer().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.actorId, table.postId] }),
        index('likes_post').on(table.postId),
    ],
);
