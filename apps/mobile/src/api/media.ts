import type { MediaSize, UploadResponse } from '@shortroll/contracts/media';
import { API_URL } from '@/constants/environment';
import type { Files, RemoteFile } from '@/services/types';
import { getAuthHeaders } from '@/stores/sessionStore';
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

export async function uploadFile(files: Files, uri: string): Promise<UploadResponse> {
    const form = new FormData();
    await files.appendToForm(form, 'file', uri);
    return sendRequest('POST', '/media', { data: form, timeout: UPLOAD_TIMEOUT_MS });
}
