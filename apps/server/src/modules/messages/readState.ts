import type { ReadFrame } from '@shortroll/contracts/messages';
import { and, eq, exists, isNull, lte } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../db/database.ts';
import { conversationMembers, messages } from '../../db/schema/messages.ts';
import { getThread, type Member } from './threads.ts';

/** Marks the peer's messages up to `frame.throughMessageId` as read. */
export function markMessagesRead(
    { db, clock, realtime }: AppContext,
    reader: Member,
    frame: ReadFrame,
): void {
    const thread = getThread(db, reader, frame.conversationId);
    const isUnread = and(
        eq(messages.conversationId, thread.id),
        eq(messages.senderId, thread.peerId),
        isNull(messages.readAt),
    );
    const readCount = runInTransaction(db, () => {
        const { changes } = db
            .update(messages)
            .set({ readAt: clock.now() })
            .where(and(isUnread, lte(messages.publicId, frame.throughMessageId)))
            .run();
        db.update(conversationMembers)
            .set({
                hasUnread: exists(db.select({ id: messages.id }).from(messages).where(isUnread)),
            })
            .where(
                and(
                    eq(conversationMembers.conversationId, thread.id),
                    eq(conversationMembers.memberId, reader.id),
                ),
            )
            .run();
        return changes;
    });
    if (readCount > 0) {
        realtime.sendToActor(thread.peerId, frame);
        realtime.sendToActor(reader.id, frame);
    }
}
