import { createClientId } from '@/lib/clientId';
import type { Files, Size } from '@/services/types';
import { createAccountStore } from './accountStore';

export type QueuedContent =
    | { kind: 'text'; body: string }
    | { kind: 'photo'; fileId: string; size: Size }
    | { kind: 'voice'; fileId: string };

export type QueuedMessage = {
    clientId: string;
    conversationId: string;
    content: QueuedContent;
    /** Set once the content's file is uploaded. */
    mediaKey: string | null;
    /** Failed attempts while the device was online. */
    failureCount: number;
    /** Null while the message is `sending`; otherwise why it `failed`. */
    errorText: string | null;
};

export const useMessageQueueStore = createAccountStore<{ messages: QueuedMessage[] }>('messages', {
    messages: [],
});

export function enqueueMessage(conversationId: string, content: QueuedContent): void {
    const message = {
        clientId: createClientId(),
        conversationId,
        content,
        mediaKey: null,
        failureCount: 0,
        errorText: null,
    };
    useMessageQueueStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function findQueuedMessage(clientId: string): QueuedMessage | undefined {
    return useMessageQueueStore
        .getState()
        .messages.find((message) => message.clientId === clientId);
}

export function updateQueuedMessage(clientId: string, fields: Partial<QueuedMessage>): void {
    useMessageQueueStore.setState(({ messages }) => ({
        messages: messages.map((message) =>
            message.clientId === clientId ? { ...message, ...fields } : message,
        ),
    }));
}

/** Also deletes the message's file. Has no effect if `clientId` is not queued. */
export function removeQueuedMessage(files: Files, clientId: string): void {
    const removedMessage = findQueuedMessage(clientId);
    if (!removedMessage) {
        return;
    }
    useMessageQueueStore.setState(({ messages }) => ({
        messages: messages.filter((message) => message !== removedMessage),
    }));
    if (removedMessage.content.kind !== 'text') {
        files.deleteStoredFile(removedMessage.content.fileId);
    }
}
