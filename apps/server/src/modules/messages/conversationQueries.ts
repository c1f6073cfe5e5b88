import { MAX_UNREAD_COUNT } from '@shortroll/contracts/common';
import type { Conversation, ConversationPage, MessagePage } from '@shortroll/contracts/messages';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { actors } from '../../db/schema/actors.ts';
import { conversationMembers, messages } from '../../db/schema/messages.ts';
import { createIdPage, decodePageToken, LIST_PAGE_SIZE } from '../../http/pagination.ts';
import {
    isActivePeer,
    type Member,
    selectThreads,
    serializeMessage,
    type Thread,
} from './threads.ts';

export function serializeConversation(thread: Thread): Conversation {
    const { publicId: id, peer, hasUnread, lastMessage } = thread;
    return {
        id,
        peer,
        hasUnread,
        lastMessage: lastMessage && serializeMessage(thread, lastMessage),
    };
}

export function listConversations(
    db: Database,
    member: Member,
    pageToken: string | undefined,
): ConversationPage {
    const isOnPage = lt(conversationMembers.lastMessageId, decodePageToken(pageToken).id);
    const threads = selectThreads(db, member, isOnPage);
    const page = createIdPage(
        threads.map((thread) => ({ id: thread.lastMessage?.id ?? 0, thread })),
    );
    return {
        conversations: page.rows.map(({ thread }) => serializeConversation(thread)),
        nextPageToken: page.nextPageToken,
    };
}

export function countUnreadConversations(db: Database, memberId: number): number {
    return db
        .select({ id: conversationMembers.conversationId })
        .from(conversationMembers)
        .innerJoin(actors, isActivePeer)
        .where(
            and(
                eq(conversationMembers.memberId, memberId),
                eq(conversationMembers.hasUnread, true),
            ),
        )
        .limit(MAX_UNREAD_COUNT)
        .all().length;
}

/** Newest first. */
export function listMessages(
    db: Database,
    thread: Thread,
    pageToken: string | undefined,
): MessagePage {
    const isOnPage = and(
        eq(messages.conversationId, thread.id),
        lt(messages.id, decodePageToken(pageToken).id),
    );
    const rows = db
        .select()
        .from(messages)
        .where(isOnPage)
        .orderBy(desc(messages.id))
        .limit(LIST_PAGE_SIZE + 1)
        .all();
    const page = createIdPage(rows);
    return {
        messages: page.rows.map((row) => serializeMessage(thread, row)),
        nextPageToken: page.nextPageToken,
    };
}
