import { MAX_IMAGE_BYTES } from '@shortroll/contracts/media';
import { isAxiosError } from 'axios';
import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { storeImage } from '../media/uploads.ts';
import { downloadBytes, isPermanentFailure } from './downloads.ts';

/** Resolves to the media key, or to null for an unusable image. Rejects if a retry can succeed. */
export async function storeRemoteImage(
    context: AppContext,
    ownerId: number,
    url: string,
): Promise<string | null> {
    try {
        const bytes = await downloadBytes(context.config, url, MAX_IMAGE_BYTES);
        return (await storeImage(context, ownerId, bytes)).key;
    } catch (error) {
        if (
            error instanceof ApiError ||
            (isAxiosError(error) && isPermanentFailure(error.status))
        ) {
            return null;
        }
        throw error;
    }
}
