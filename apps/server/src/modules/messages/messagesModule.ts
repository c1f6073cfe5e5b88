import {
    clientIdSchema,
    idParamsSchema,
    pageQuerySchema,
    unreadCountSchema,
} from '@shortroll/contracts/common';
import {
    conversationPageSchema,
    conversationRequestSchema,
    conversationSchema,
    messagePageSchema,
    readFrameSchema,
    sendFrameSchema,
} from '@shortroll/contracts/messages';
import { z } from 'zod';
import type { App } from '../../http/App.ts';
import { describeFrameError } from '../realtime/frameErrors.ts';
import { sendFrame } from '../realtime/RealtimeHub.ts';
import { getActor } from '../users/actors.ts';
import {
    countUnreadConversations,
    listConversations,
    listMessages,
    serializeConversation,
} from './conversationQueries.ts';
import { openConversation } from './conversations.ts';
import { sendMessage } from './messageSending.ts';
import { markMessagesRead } from './readState.ts';
import { getThread } from './threads.ts';

const identifiedFrameSchema = z.object({ clientId: clientIdSchema });

function registerFrameHandlers({ context, frameHandlers, log }: App): void {
    frameHandlers.set('message.send', ({ socket, actor }, frame) => {
        const { clientId } = identifiedFrameSchema.parse(frame);
        try {
            const message = sendMessage(context, actor, sendFrameSchema.parse(frame));
            sendFrame(socket, { type: 'message.ack', clientId, message });
        } catch (error) {
            sendFrame(socket, {
                type: 'message.failed',
                clientId,
                ...describeFrameError(log, error),
            });
        }
    });

    frameHandlers.set('read', ({ actor }, frame) =>
        markMessagesRead(context, actor, readFrameSchema.parse(frame)),
    );
}

export function registerMessagesModule(app: App): void {
    const { db } = app.context;

    registerFrameHandlers(app);

    app.post(
        '/conversations',
        { schema: { body: conversationRequestSchema, response: { 200: conversationSchema } } },
        ({ viewer, body }) =>
            serializeConversation(openConversation(db, viewer, getActor(db, body.userId).id)),
    );

    app.get(
        '/conversations',
        { schema: { querystring: pageQuerySchema, response: { 200: conversationPageSchema } } },
        ({ viewer, query }) => listConversations(db, viewer, query.pageToken),
    );

    app.get(
        '/conversations/unread-count',
        { schema: { response: { 200: unreadCountSchema } } },
        ({ viewer }) => ({ unreadCount: countUnreadConversations(db, viewer.id) }),
    );

    app.get(
        '/conversations/:id',
        { schema: { params: idParamsSchema, response: { 200: conversationSchema } } },
        ({ viewer, params }) => serializeConversation(getThread(db, viewer, params.id)),
    );

    app.get(
        '/conversations/:id/messages',
        {
            schema: {
                params: idParamsSchema,
                querystring: pageQuerySchema,
                response: { 200: messagePageSchema },
            },
        },
        ({ viewer, params, query }) =>
            listMessages(db, getThread(db, viewer, params.id), query.pageToken),
    );
}
