import type { MediaSize, UploadReceipt, UploadResponse } from '@shortroll/contracts/media';
import { API_URL } from '@/constants/environment';
import type { Files, RemoteFile } from '@/services/types';
import { getAuthHeaders, getSessionSignal } from '@/stores/sessionStore';
import { sendRequest } from './client';

const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export function getMediaSource(
    token: string | undefined,
    key: string,
    size: MediaSize,
): RemoteFile {
    const query = size === 'thumbnail' ? '?size=thumbnail' : '';
    return { uri: `${API_URL}/media/${key}${query}`, headers: getAuthHeaders(token) };
}

export type UploadOptions = {
    /** The proof of a camera capture. */
    origin?: { uri: string; receipt: UploadReceipt };
    signal?: AbortSignal;
    /** Receives the uploaded fraction, from 0 to 1. */
    onProgress?: (progress: number) => void;
};

export async function uploadFile(
    files: Files,
    uri: string,
    { origin, signal = getSessionSignal(), onProgress }: UploadOptions = {},
): Promise<UploadResponse> {
    const form = new FormData();
    await files.appendToForm(form, 'file', uri);
    if (origin) {
        await files.appendToForm(form, 'originalFile', origin.uri);
        form.append('receipt', JSON.stringify(origin.receipt));
    }
    return sendRequest('POST', '/media', {
        data: form,
        signal,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
}
