import { index, integer, primaryKey, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';
import { createActorReference, type ReferenceColumn } from './actors.ts';
import type { ImageProperties } from './media.ts';

export const conversations = sqliteTable('conversations', {
    id: integer().primaryKey({ autoIncrement: true }),
    publicId: text().notNull().unique(),
});

function createConversationReference(): ReferenceColumn {
    return integer()
        .notNull()
        .references(() => conversations.id, { onDelete: 'cascade' });
}

/** Two rows per conversation, so a member's conversation list is one index range. */
export const conversationMembers = sqliteTable(
    'conversation_members',
    {
        conversationId: createConversationReference(),
        memberId: createActorReference(),
        peerId: createActorReference(),
        /** Null until the first message; such a conversation is not listed. */
        lastMessageId: integer(),
        hasUnread: integer({ mode: 'boolean' }).notNull().default(false),
    },
    (table) => [
        primaryKey({ columns: [table.conversationId, table.memberId] }),
        unique('conversation_members_pair').on(table.peerId, table.memberId),
        index('conversation_members_recency').on(table.memberId, table.lastMessageId),
        index('conversation_members_unread').on(table.memberId, table.hasUnread),
    ],
);

export const messages = sqliteTable(
    'messages',
    {
        id: integer().primaryKey({ autoIncrement: true }),
        publicId: text().notNull(),
        conversationId: createConversationReference(),
        senderId: createActorReference(),
        clientId: text().notNull(),
        kind: text({ enum: ['text', 'photo', 'voice'] }).notNull(),
        sentAt: integer().notNull(),
        readAt: integer(),
        mediaKey: text(),
        image: text({ mode: 'json' }).$type<ImageProperties>(),
        body: text(),
    },
    (table) => [
        unique('messages_client_id').on(table.senderId, table.clientId),
        index('messages_conversation').on(table.conversationId),
        index('messages_unread').on(table.conversationId, table.senderId, table.readAt),
    ],
);
export type MessageRow = typeof messages.$inferSelect;
