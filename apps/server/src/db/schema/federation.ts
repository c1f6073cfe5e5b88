import type { webcrypto } from 'node:crypto';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createActorReference } from './actors.ts';
import { comments } from './comments.ts';
import { createPostReference, posts } from './posts.ts';

export const remoteActors = sqliteTable('remote_actors', {
    actorId: createActorReference().primaryKey(),
    uri: text().notNull().unique(),
    inboxUrl: text().notNull(),
    sharedInboxUrl: text(),
    followersUrl: text(),
    avatarUrl: text(),
    fetchedAt: integer().notNull(),
});

/** No foreign key: a deleted member's key remains until the Delete deliveries end. */
export const signingKeys = sqliteTable('signing_keys', {
    identifier: text().primaryKey(),
    privateKey: text({ mode: 'json' }).$type<webcrypto.JsonWebKey>().notNull(),
    publicKey: text({ mode: 'json' }).$type<webcrypto.JsonWebKey>().notNull(),
});

/** SHA-256 hashes of the public ids whose actor URL answers 410. */
export const deletedActors = sqliteTable('deleted_actors', { identifierHash: text().primaryKey() });

/** Local posts that were published while their author's federation was on. */
export const federatedPosts = sqliteTable('federated_posts', {
    postId: createPostReference().primaryKey(),
    /** The unguessable part of the post's media URLs. */
    mediaToken: text().notNull().unique(),
});

/** Local comments that were sent to other servers. */
export const federatedComments = sqliteTable('federated_comments', {
    commentId: integer()
        .primaryKey()
        .references(() => comments.id, { onDelete: 'cascade' }),
});

/** Received Notes. A row with neither a post nor a comment is a deleted Note. */
export const remoteNotes = sqliteTable(
    'remote_notes',
    {
        uri: text().notNull(),
        authorId: createActorReference(),
        postId: integer()
            .unique()
            .references(() => posts.id, { onDelete: 'set null' }),
        commentId: integer()
            .unique()
            .references(() => comments.id, { onDelete: 'set null' }),
    },
    (table) => [
        primaryKey({ columns: [table.uri, table.authorId] }),
        index('remote_notes_author').on(table.authorId),
    ],
);

/** The Follow and Like activities in force, in both directions. Accept and Undo refer to them. */
export const activities = sqliteTable(
    'activities',
    {
        actorId: createActorReference(),
        type: text({ enum: ['Follow', 'Like'] }).notNull(),
        /** Row id in `actors` for a Follow, and in `posts` for a Like. */
        objectId: integer().notNull(),
        /** The followee, or the post's author. */
        recipientId: createActorReference(),
        uri: text().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.actorId, table.type, table.objectId] }),
        index('activities_recipient').on(table.recipientId),
        index('activities_uri').on(table.uri),
    ],
);
export type ActivityRow = typeof activities.$inferSelect;

/** The servers that may hold a member's profile or Notes, and so must receive deletions. */
export const contactedServers = sqliteTable(
    'contacted_servers',
    { memberId: createActorReference(), origin: text().notNull(), inboxUrl: text().notNull() },
    (table) => [primaryKey({ columns: [table.memberId, table.origin] })],
);

export const federationCache = sqliteTable(
    'federation_cache',
    { key: text().primaryKey(), expiresAt: integer().notNull(), value: text().notNull() },
    (table) => [index('federation_cache_expiry').on(table.expiresAt)],
);
