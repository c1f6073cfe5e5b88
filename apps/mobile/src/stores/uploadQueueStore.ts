import type { UploadReceipt } from '@shortroll/contracts/media';
import type { PublishRequest } from '@shortroll/contracts/publishing';
import { create } from 'zustand';
import type { Files } from '@/services/types';
import { createAccountStore } from './accountStore';

export type QueuedPost = {
    clientId: string;
    fields: Omit<PublishRequest, 'clientId' | 'imageKey' | 'ambientAudioKey' | 'voiceNoteKey'>;
    imageFileId: string;
    origin: { fileId: string; receipt: UploadReceipt } | null;
    ambientAudioFileId: string | null;
    voiceNoteFileId: string | null;
    /** The files that are already uploaded. */
    mediaKeysByFileId: Record<string, string>;
    /** Why the server refused the post. The queue skips it until the member retries. */
    errorText: string | null;
};

export const useUploadQueueStore = createAccountStore<{ posts: QueuedPost[] }>('uploads', {
    posts: [],
});

/** Uploaded fraction of each post's photo, by client id. Not persisted. */
export const useUploadProgressStore = create<Record<string, number>>(() => ({}));

export function findQueuedPost(clientId: string): QueuedPost | undefined {
    return useUploadQueueStore.getState().posts.find((post) => post.clientId === clientId);
}

export function addQueuedPost(post: QueuedPost): void {
    useUploadQueueStore.setState(({ posts }) => ({ posts: [...posts, post] }));
}

export function updateQueuedPost(clientId: string, fields: Partial<QueuedPost>): void {
    useUploadQueueStore.setState(({ posts }) => ({
        posts: posts.map((post) => (post.clientId === clientId ? { ...post, ...fields } : post)),
    }));
}

/** Also deletes the post's files. */
export function removeQueuedPost(files: Files, post: QueuedPost): void {
    useUploadQueueStore.setState(({ posts }) => ({
        posts: posts.filter(({ clientId }) => clientId !== post.clientId),
    }));
    const { imageFileId, origin, ambientAudioFileId, voiceNoteFileId } = post;
    for (const fileId of [imageFileId, origin?.fileId, ambientAudioFileId, voiceNoteFileId]) {
        if (fileId) {
            files.deleteStoredFile(fileId);
        }
    }
}
