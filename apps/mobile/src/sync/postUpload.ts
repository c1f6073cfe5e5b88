import { getErrorCode, getErrorText, isTransientError } from '@/api/errors';
import { uploadFile, type UploadOptions } from '@/api/media';
import { publishPost } from '@/api/posts';
import { queryClient } from '@/lib/queryClient';
import type { Files } from '@/services/types';
import {
    findQueuedPost,
    type QueuedPost,
    removeQueuedPost,
    updateQueuedPost,
    useUploadProgressStore,
} from '@/stores/uploadQueueStore';

async function uploadAndPublish(
    files: Files,
    post: QueuedPost,
    signal: AbortSignal,
): Promise<void> {
    const { clientId } = post;
    let { mediaKeysByFileId } = post;

    /** Uploads the file unless an earlier attempt did. */
    async function getMediaKey(fileId: string, options: UploadOptions = {}): Promise<string> {
        const uri = files.getStoredUri(fileId);
        const key =
            mediaKeysByFileId[fileId] ?? (await uploadFile(files, uri, { ...options, signal })).key;
        mediaKeysByFileId = { ...mediaKeysByFileId, [fileId]: key };
        updateQueuedPost(clientId, { mediaKeysByFileId });
        return key;
    }

    const imageKey = await getMediaKey(post.imageFileId, {
        origin: post.origin
            ? { uri: files.getStoredUri(post.origin.fileId), receipt: post.origin.receipt }
            : undefined,
        onProgress: (progress) => useUploadProgressStore.setState({ [clientId]: progress }),
    });
    const ambientAudioKey = post.ambientAudioFileId && (await getMediaKey(post.ambientAudioFileId));
    const voiceNoteKey = post.voiceNoteFileId && (await getMediaKey(post.voiceNoteFileId));
    await publishPost({ ...post.fields, clientId, imageKey, ambientAudioKey, voiceNoteKey });
}

/** One attempt to publish a queued post. Rejects if another attempt can succeed. */
export async function sendQueuedPost(
    files: Files,
    clientId: string,
    signal: AbortSignal,
): Promise<void> {
    const post = findQueuedPost(clientId);
    if (!post) {
        return;
    }
    try {
        await uploadAndPublish(files, post, signal);
        removeQueuedPost(files, post);
        void queryClient.invalidateQueries({ queryKey: ['users'] });
    } catch (error) {
        if (isTransientError(error)) {
            throw error;
        } else if (getErrorCode(error) === 'NOT_FOUND') {
            // The server deletes an upload that stays unattached, so upload the files again.
            updateQueuedPost(clientId, { mediaKeysByFileId: {} });
            throw error;
        } else if (getErrorCode(error) === 'POST_DELETED') {
            removeQueuedPost(files, post);
        } else {
            updateQueuedPost(clientId, { errorText: getErrorText(error) });
        }
    }
}
