import { and, eq } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import type { AppContext } from '../../context.ts';
import { deleteInBatches } from '../../db/batchDeletion.ts';
import { type Database, runInTransaction } from '../../db/database.ts';
import { actors } from '../../db/schema/actors.ts';
import { conversationMembers, conversations, messages } from '../../db/schema/messages.ts';
import { isActorVisible } from '../../db/visibility.ts';
import { ApiError } from '../../http/ApiError.ts';
import { matchAttachment, purgeMedia } from '../media/attachments.ts';
import { getThread, type Member, selectThreads, type Thread } from './threads.ts';

/** Messages are between two local members with no block in either direction. */
export function assertCanMessage(db: Database, senderId: number, peerId: number): void {
    const isReachablePeer = and(
        eq(actors.id, peerId),
        eq(actors.isRemote, false),
        isActorVisible(senderId),
    );
    if (
        senderId === peerId ||
        !db.select({ id: actors.id }).from(actors).where(isReachablePeer).get()
    ) {
        throw new ApiError(
            403,
            'CANNOT_MESSAGE',
            'the recipient cannot receive messages from the caller',
        );
    }
}

/** Returns the two members' conversation, and creates it if there is none. */
export function openConversation(db: Database, member: Member, peerId: number): Thread {
    assertCanMessage(db, member.id, peerId);
    const [existingThread] = selectThreads(db, member, eq(conversationMembers.peerId, peerId));
    if (existingThread) {
        return existingThread;
    }
    return runInTransaction(db, () => {
        const { id: conversationId, publicId } = db
            .insert(conversations)
            .values({ publicId: createUuidV7() })
            .returning()
            .get();
        db.insert(conversationMembers)
            .values([
                { conversationId, memberId: member.id, peerId },
                { conversationId, memberId: peerId, peerId: member.id },
            ])
            .run();
        return getThread(db, member, publicId);
    });
}

/** Deletes the member's conversations with both members' messages and media. */
export async function purgeConversations(context: AppContext, memberId: number): Promise<void> {
    const { db } = context;
    const memberships = db
        .select()
        .from(conversationMembers)
        .where(eq(conversationMembers.memberId, memberId))
        .all();
    for (const { conversationId } of memberships) {
        await purgeMedia(
            context,
            matchAttachment({ attachmentType: 'conversation', attachmentId: conversationId }),
        );
        await deleteInBatches(db, messages, eq(messages.conversationId, conversationId));
        db.delete(conversations).where(eq(conversations.id, conversationId)).run();
    }
}
