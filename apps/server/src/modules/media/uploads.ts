import { randomBytes } from 'node:crypto';
import type { UploadResponse } from '@shortroll/contracts/media';
import type { AppContext } from '../../context.ts';
import { media } from '../../db/schema/media.ts';
import { processImage } from './imageProcessing.ts';

/** Writes the files before the row, so a row never refers to a missing file. */
export async function storeImage(
    { db, clock, mediaStorage }: AppContext,
    ownerId: number,
    bytes: Buffer,
): Promise<UploadResponse> {
    const { full, thumbnail, properties } = await processImage(bytes);
    const key = randomBytes(16).toString('hex');
    try {
        await mediaStorage.writeFile(key, 'full', full);
        await mediaStorage.writeFile(key, 'thumbnail', thumbnail);
        db.insert(media)
            .values({
                key,
                ownerId,
                kind: 'image',
                contentType: 'image/jpeg',
                imageProperties: properties,
                createdAt: clock.now(),
            })
            .run();
    } catch (error) {
        await mediaStorage.deleteFiles(key);
        throw error;
    }
    return { key, width: properties.width, height: properties.height };
}
