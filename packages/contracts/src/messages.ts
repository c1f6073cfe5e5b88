import { z } from 'zod';
import {
    clientIdSchema,
    createTextSchema,
    idSchema,
    nextPageTokenSchema,
    timestampSchema,
} from './common.ts';
import { mediaKeySchema } from './media.ts';
import { authorSchema } from './users.ts';

export const MAX_MESSAGE_LENGTH = 2000;

const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH).min(1);

const messageSchema = z.object({
    id: idSchema,
    clientId: clientIdSchema,
    conversationId: idSchema,
    senderId: idSchema,
    kind: z.enum(['text', 'photo', 'voice']),
    body: z.string().nullable(),
    mediaKey: mediaKeySchema.nullable(),
    image: z.object({ width: z.int(), height: z.int(), thumbhash: z.string() }).nullable(),
    sentAt: timestampSchema,
    readAt: timestampSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const messagePageSchema = z.object({
    messages: z.array(messageSchema),
    nextPageToken: nextPageTokenSchema,
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const conversationRequestSchema = z.object({ userId: idSchema });

export const conversationSchema = z.object({
    id: idSchema,
    /** The other member. */
    peer: authorSchema,
    lastMessage: messageSchema.nullable(),
    hasUnread: z.boolean(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationPageSchema = z.object({
    conversations: z.array(conversationSchema),
    nextPageToken: nextPageTokenSchema,
});
export type ConversationPage = z.infer<typeof conversationPageSchema>;

const sendFrameBaseSchema = z.object({
    type: z.literal('message.send'),
    clientId: clientIdSchema,
    conversationId: idSchema,
});

export const sendFrameSchema = z.discriminatedUnion('kind', [
    sendFrameBaseSchema.extend({ kind: z.literal('text'), body: messageBodySchema }),
    sendFrameBaseSchema.extend({ kind: z.enum(['photo', 'voice']), mediaKey: mediaKeySchema }),
]);
export type SendFrame = z.infer<typeof sendFrameSchema>;

export const ackFrameSchema = z.object({
    type: z.literal('message.ack'),
    clientId: clientIdSchema,
    message: messageSchema,
});

export const failedFrameSchema = z.object({
    type: z.literal('message.failed'),
    clientId: clientIdSchema,
    code: z.string(),
    message: z.string(),
});

export const newMessageFrameSchema = z.object({
    type: z.literal('message.new'),
    message: messageSchema,
});

/** A client sends it after reading. The server then sends it to every device of both members. */
export const readFrameSchema = z.object({
    type: z.literal('read'),
    conversationId: idSchema,
    throughMessageId: idSchema,
});
export type ReadFrame = z.infer<typeof readFrameSchema>;
