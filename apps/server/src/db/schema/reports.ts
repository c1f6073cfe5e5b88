import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { createActorReference } from './actors.ts';
import { createPostReference } from './posts.ts';

export const reports = sqliteTable(
    'reports',
    {
        id: integer().primaryKey({ autoIncrement: true }),
        publicId: text().notNull().unique(),
        postId: createPostReference(),
        reporterId: createActorReference(),
        state: text({ enum: ['open', 'actioned', 'dismissed'] })
            .notNull()
            .default('open'),
        createdAt: integer().notNull(),
        reason: text().notNull(),
    },
    (table) => [
        index('reports_state').on(table.state),
        index('reports_post').on(table.postId, table.state),
        index('reports_reporter').on(table.reporterId),
        uniqueIndex('reports_open')
            .on(table.reporterId, table.postId)
            .where(sql`state = 'open'`),
    ],
);
