import type { Message, SendFrame } from '@shortroll/contracts/messages';
import { and, eq, sql } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import type { AppContext } from '../../context.ts';
import { type Database, runInTransaction } from '../../db/database.ts';
import { conversationMembers, type MessageRow, messages } from '../../db/schema/messages.ts';
import { attachMedia } from '../media/attachments.ts';
import { assertCanMessage } from './conversations.ts';
import { getThread, type Member, serializeMessage, type Thread } from './threads.ts';

/** Attaches the frame's media, if it has any, and returns the message's content columns. */
function attachContent(db: Database, thread: Thread, frame: SendFrame): Partial<MessageRow> {
    if (frame.kind === 'text') {
        return { body: frame.body };
    }
    const { imageProperties } = attachMedia(
        db,
        {
            key: frame.mediaKey,
            ownerId: thread.member.id,
            kind: frame.kind === 'photo' ? 'image' : 'audio',
        },
        { attachmentType: 'conversation', attachmentId: thread.id },
    );
    return { mediaKey: frame.mediaKey, image: imageProperties };
}

function insertMessage({ db, clock }: AppContext, thread: Thread, frame: SendFrame): MessageRow {
    return runInTransaction(db, () => {
        const row = db
            .insert(messages)
            .values({
                ...attachContent(db, thread, frame),
                publicId: createUuidV7(),
                conversationId: thread.id,
                senderId: thread.member.id,
                clientId: frame.clientId,
                kind: frame.kind,
                sentAt: clock.now(),
            })
            .returning()
            .get();
        db.update(conversationMembers)
            .set({
                lastMessageId: row.id,
                hasUnread: sql`has_unread OR member_id = ${thread.peerId}`,
            })
            .where(eq(conversationMembers.conversationId, thread.id))
            .run();
        return row;
    });
}

/** Idempotent per `frame.clientId`: a repeated frame returns the stored message. */
export function sendMessage(context: AppContext, sender: Member, frame: SendFrame): Message {
    const { db, realtime } = context;
    const thread = getThread(db, sender, frame.conversationId);
    const existingRow = db
        .select()
        .from(messages)
        .where(and(eq(messages.senderId, sender.id), eq(messages.clientId, frame.clientId)))
        .get();
    if (existingRow) {
        return serializeMessage(thread, existingRow);
    }
    assertCanMessage(db, sender.id, thread.peerId);
    const message = serializeMessage(thread, insertMessage(context, thread, frame));
    realtime.sendToActor(thread.peerId, { type: 'message.new', message });
    realtime.sendToActor(sender.id, { type: 'message.new', message });
    return message;
}
