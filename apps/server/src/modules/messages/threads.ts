import type { Message } from '@shortroll/contracts/messages';
import type { Author } from '@shortroll/contracts/users';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { formatTimestamp } from '../../clock.ts';
import type { Database } from '../../db/database.ts';
import { type Actor, actors } from '../../db/schema/actors.ts';
import {
    conversationMembers,
    conversations,
    type MessageRow,
    messages,
} from '../../db/schema/messages.ts';
import { requireFound } from '../../http/ApiError.ts';
import { LIST_PAGE_SIZE } from '../../http/pagination.ts';
import { authorColumn } from '../users/authorColumn.ts';

export type Member = Pick<Actor, 'id' | 'publicId'>;

/** A conversation from the side of one of its members. */
export type Thread = {
    id: number;
    publicId: string;
    member: Member;
    peerId: number;
    peer: Author;
    hasUnread: boolean;
    lastMessage: MessageRow | null;
};

/** Join condition of `conversation_members` and `actors`. A block keeps the history readable. */
export const isActivePeer = and(
    eq(actors.id, conversationMembers.peerId),
    eq(actors.status, 'active'),
);

/** Returns up to LIST_PAGE_SIZE + 1 threads, the most recently used first. */
export function selectThreads(db: Database, member: Member, condition: SQL): Thread[] {
    const { peerId, hasUnread, conversationId, lastMessageId, memberId } = conversationMembers;
    return db
        .select({
            id: conversations.id,
            publicId: conversations.publicId,
            peerId,
            peer: authorColumn,
            hasUnread,
            lastMessage: messages,
        })
        .from(conversationMembers)
        .innerJoin(conversations, eq(conversations.id, conversationId))
        .innerJoin(actors, isActivePeer)
        .leftJoin(messages, eq(messages.id, lastMessageId))
        .where(and(eq(memberId, member.id), condition))
        .orderBy(desc(lastMessageId))
        .limit(LIST_PAGE_SIZE + 1)
        .all()
        .map((row) => ({ ...row, member }));
}

export function getThread(db: Database, member: Member, publicId: string): Thread {
    const [thread] = selectThreads(db, member, eq(conversations.publicId, publicId));
    return requireFound(thread, `conversation ${publicId}`);
}

export function canViewConversation(db: Database, member: Member, conversationId: number): boolean {
    return selectThreads(db, member, eq(conversations.id, conversationId)).length > 0;
}

export function serializeMessage(thread: Thread, row: MessageRow): Message {
    return {
        id: row.publicId,
        clientId: row.clientId,
        conversationId: thread.publicId,
        senderId: row.senderId === thread.peerId ? thread.peer.id : thread.member.publicId,
        kind: row.kind,
        body: row.body,
        mediaKey: row.mediaKey,
        image: row.image,
        sentAt: formatTimestamp(row.sentAt),
        readAt: row.readAt === null ? null : formatTimestamp(row.readAt),
    };
}
