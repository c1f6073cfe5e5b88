import type { UnreadCount } from '@shortroll/contracts/common';
import {
    ackFrameSchema,
    type Conversation,
    type ConversationPage,
    failedFrameSchema,
    type Message,
    type MessagePage,
    type ReadFrame,
    type SendFrame,
} from '@shortroll/contracts/messages';
import { sendRequest } from './client';
import { FrameError } from './errors';
import { sendFrame, subscribeToFrames, useRealtimeStore } from './realtime';

const ACK_TIMEOUT_MS = 10_000;

export function openConversation(userId: string): Promise<Conversation> {
    return sendRequest('POST', '/conversations', { data: { userId } });
}

export function getConversation(conversationId: string): Promise<Conversation> {
    return sendRequest('GET', `/conversations/${conversationId}`);
}

export function listConversations(pageToken: string | null): Promise<ConversationPage> {
    return sendRequest('GET', '/conversations', { params: { pageToken } });
}

export function countUnreadConversations(): Promise<UnreadCount> {
    return sendRequest('GET', '/conversations/unread-count');
}

export function listMessages(
    conversationId: string,
    pageToken: string | null,
): Promise<MessagePage> {
    return sendRequest('GET', `/conversations/${conversationId}/messages`, {
        params: { pageToken },
    });
}

export function reportMessagesRead(conversationId: string, throughMessageId: string): void {
    sendFrame<ReadFrame>({ type: 'read', conversationId, throughMessageId });
}

/** Sends `frame` on each socket that opens before the acknowledgement or the timeout. */
export function sendMessage(frame: SendFrame, signal: AbortSignal): Promise<Message> {
    const cleanups: (() => void)[] = [];
    return new Promise<Message>((resolve, reject) => {
        const failAttempt = (): void => reject(new FrameError('NO_ACKNOWLEDGEMENT'));
        const timer = setTimeout(failAttempt, ACK_TIMEOUT_MS);
        signal.addEventListener('abort', failAttempt);
        cleanups.push(
            () => clearTimeout(timer),
            useRealtimeStore.subscribe(() => sendFrame(frame)),
            subscribeToFrames(ackFrameSchema, ({ clientId, message }) => {
                if (clientId === frame.clientId) {
                    resolve(message);
                }
            }),
            subscribeToFrames(failedFrameSchema, ({ clientId, code }) => {
                if (clientId === frame.clientId) {
                    reject(new FrameError(code));
                }
            }),
        );
        sendFrame(frame);
    }).finally(() => cleanups.forEach((runCleanup) => runCleanup()));
}
