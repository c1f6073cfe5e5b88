import { index, integer, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';
import { createActorReference } from './actors.ts';

export const passwordCredentials = sqliteTable('password_credentials', {
    actorId: createActorReference().primaryKey(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    resetCodeHash: text().unique(),
    resetCodeExpiresAt: integer(),
});

export const platformIdentities = sqliteTable(
    'platform_identities',
    {
        actorId: createActorReference().primaryKey(),
        issuer: text().notNull(),
        subject: text().notNull(),
    },
    (table) => [unique('platform_identities_subject').on(table.issuer, table.subject)],
);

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
