import type { Message, MessagePage, SendFrame } from '@shortroll/contracts/messages';
import type { InfiniteData } from '@tanstack/react-query';
import { getErrorText, isTransientError } from '@/api/errors';
import { uploadFile } from '@/api/media';
import { sendMessage } from '@/api/messages';
import { queryClient } from '@/lib/queryClient';
import type { Files } from '@/services/types';
import {
    findQueuedMessage,
    type QueuedMessage,
    removeQueuedMessage,
    updateQueuedMessage,
} from '@/stores/messageQueueStore';

const MAX_SEND_ATTEMPTS = 3;

function prependMessage(
    data: InfiniteData<MessagePage>,
    message: Message,
): InfiniteData<MessagePage> {
    const [firstPage, ...laterPages] = data.pages;
    if (!firstPage || firstPage.messages.some(({ id }) => id >= message.id)) {
        return data;
    }
    return {
        ...data,
        pages: [{ ...firstPage, messages: [message, ...firstPage.messages] }, ...laterPages],
    };
}

/** Shows a stored message in its thread at once, then refetches the conversation queries. */
export function receiveMessage(message: Message): void {
    queryClient.setQueryData<InfiniteData<MessagePage>>(
        ['conversations', message.conversationId, 'messages'],
        (data) => data && prependMessage(data, message),
    );
    void queryClient.invalidateQueries({ queryKey: ['conversations'] });
}

/** Uploads the message's file unless an earlier attempt did. */
async function createSendFrame(
    files: Files,
    message: QueuedMessage,
    signal: AbortSignal,
): Promise<SendFrame> {
    const { clientId, conversationId, content } = message;
    const header = { type: 'message.send', clientId, conversationId } as const;
    if (content.kind === 'text') {
        return { ...header, ...content };
    }
    const uri = files.getStoredUri(content.fileId);
    const mediaKey = message.mediaKey ?? (await uploadFile(files, uri, { signal })).key;
    updateQueuedMessage(clientId, { mediaKey });
    return { ...header, kind: content.kind, mediaKey };
}

/** One attempt to send a queued message. Rejects if another attempt should follow. */
export async function sendQueuedMessage(
    files: Files,
    clientId: string,
    signal: AbortSignal,
): Promise<void> {
    const message = findQueuedMessage(clientId);
    if (!message) {
        return;
    }
    try {
        receiveMessage(await sendMessage(await createSendFrame(files, message, signal), signal));
        removeQueuedMessage(files, clientId);
    } catch (error) {
        // An attempt that going offline interrupted does not count.
        if (signal.aborted) {
            return;
        }
        const failureCount = message.failureCount + 1;
        if (isTransientError(error) && failureCount < MAX_SEND_ATTEMPTS) {
            updateQueuedMessage(clientId, { failureCount });
            throw error;
        }
        const errorText = isTransientError(error) ? 'Not sent.' : getErrorText(error);
        // The upload can expire before the member retries.
        updateQueuedMessage(clientId, { errorText, failureCount: 0, mediaKey: null });
    }
}
