import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const jobs = sqliteTable(
    'jobs',
    {
        id: integer().primaryKey({ autoIncrement: true }),
        type: text().notNull(),
        orderingKey: text(),
        isLeased: integer({ mode: 'boolean' }).notNull().default(false),
        attemptCount: integer().notNull().default(0),
        runAt: integer().notNull(),
        createdAt: integer().notNull(),
        payload: text({ mode: 'json' }).notNull(),
    },
    (table) => [
        index('jobs_due').on(table.type, table.isLeased, table.runAt),
        index('jobs_ordering_key').on(table.orderingKey),
    ],
);
export type JobRow = typeof jobs.$inferSelect;
