import type { NotNull } from 'drizzle-orm';
import {
    integer,
    type SQLiteIntegerBuilderInitial,
    sqliteTable,
    text,
} from 'drizzle-orm/sqlite-core';

/** Local members and remote accounts. Timestamps in every table are Unix milliseconds. */
export const actors = sqliteTable('actors', {
    id: integer().primaryKey({ autoIncrement: true }),
    publicId: text().notNull().unique(),
    /** `user` for a member, `user@server` for a remote account, null before Profile setup. */
    handle: text().unique(),
    status: text({ enum: ['active', 'suspended', 'deleting'] })
        .notNull()
        .default('active'),
    isRemote: integer({ mode: 'boolean' }).notNull().default(false),
    isPrivate: integer({ mode: 'boolean' }).notNull().default(true),
    federationEnabled: integer({ mode: 'boolean' }).notNull().default(false),
    role: text({ enum: ['member', 'moderator'] })
        .notNull()
        .default('member'),
    /** Accepted follows by this actor, maintained by triggers. */
    localFollowingCount: integer().notNull().default(0),
    remoteFollowingCount: integer().notNull().default(0),
    displayName: text().notNull().default(''),
    avatarKey: text(),
    bio: text().notNull().default(''),
    createdAt: integer().notNull(),
});
export type Actor = typeof actors.$inferSelect;

/** SHA-256 hashes of the handles of deleted accounts, which are never reissued. */
export const retiredHandles = sqliteTable('retired_handles', {
    handleHash: text().primaryKey(),
});

export type ReferenceColumn = NotNull<SQLiteIntegerBuilderInitial<''>>;

/** A required foreign key column whose row is deleted with the actor. */
export function createActorReference(): ReferenceColumn {
    return integer()
        .notNull()
        .references(() => actors.id, { onDelete: 'cascade' });
}
