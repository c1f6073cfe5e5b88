import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createActorReference } from './actors.ts';

/** WITHOUT ROWID in the migration SQL. */
export const follows = sqliteTable(
    'follows',
    {
        followerId: createActorReference(),
        followeeId: createActorReference(),
        state: text({ enum: ['pending', 'accepted'] }).notNull(),
        createdAt: integer().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.followerId, table.followeeId] }),
        index('follows_followee').on(table.followeeId, table.state, table.followerId),
        index('follows_pending')
            .on(table.followerId, table.state)
            .where(sql`state = 'pending'`),
    ],
);

/** WITHOUT ROWID in the migration SQL. */
export const blocks = sqliteTable(
    'blocks',
    { blockerId: createActorReference(), blockedId: createActorReference() },
    (table) => [
        primaryKey({ columns: [table.blockerId, table.blockedId] }),
        index('blocks_blocked').on(table.blockedId),
    ],
);
