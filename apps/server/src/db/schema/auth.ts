import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createActorReference } from './actors.ts';

export const passwordCredentials = sqliteTable('password_credentials', {
    actorId: createActorReference().primaryKey(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
});

export const sessions = sqliteTable(
    'sessions',
    {
        id: integer().primaryKey({ autoIncrement: true }),
        publicId: text().notNull().unique(),
        actorId: createActorReference(),
        /** Null after the session ends. The row remains because upload receipts refer to it. */
        tokenHash: text().unique(),
        lastUsedAt: integer().notNull(),
    },
    (table) => [index('sessions_actor').on(table.actorId)],
);
