import { randomBytes } from 'node:crypto';
import type { UploadResponse } from '@shortroll/contracts/media';
import { and, eq, isNull } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';
import { z } from 'zod';
import { DAY_MS } from '../../clock.ts';
import type { AppContext } from '../../context.ts';
import { media } from '../../db/schema/media.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { JobType } from '../../jobs/JobQueue.ts';
import { validateAudio } from './audioValidation.ts';
import { processImage } from './imageProcessing.ts';
import { type OriginProof, verifyOrigin } from './originReceipts.ts';

const UNATTACHED_UPLOAD_LIFETIME_MS = 7 * DAY_MS;

export const expireUploadJob: JobType<{ key: string }> = {
    name: 'media.expireUpload',
    payloadSchema: z.object({ key: z.string() }),
};

/** Writes the files before the row, so a row never refers to a missing file. Returns the key. */
async function storeFiles(
    { db, clock, jobQueue, mediaStorage }: AppContext,
    row: Omit<typeof media.$inferInsert, 'key' | 'createdAt'>,
    { full, thumbnail }: { full: Buffer; thumbnail?: Buffer },
): Promise<string> {
    const key = randomBytes(16).toString('hex');
    // Enqueued first, so that it also deletes files whose row a crash prevented.
    jobQueue.enqueueJob(expireUploadJob, { key }, { delayMs: UNATTACHED_UPLOAD_LIFETIME_MS });
    try {
        await mediaStorage.writeFile(key, 'full', full);
        if (thumbnail) {
            await mediaStorage.writeFile(key, 'thumbnail', thumbnail);
        }
        db.insert(media)
            .values({ ...row, key, createdAt: clock.now() })
            .run();
    } catch (error) {
        await mediaStorage.deleteFiles(key);
        throw error;
    }
    return key;
}

export async function storeImage(
    context: AppContext,
    ownerId: number,
    bytes: Buffer,
    originProof: OriginProof = {},
): Promise<UploadResponse> {
    const [{ properties, ...files }, originHash] = await Promise.all([
        processImage(bytes),
        verifyOrigin(context.db, ownerId, originProof),
    ]);
    const row = { ownerId, originHash, contentType: 'image/jpeg', imageProperties: properties };
    const key = await storeFiles(context, { ...row, kind: 'image' }, files);
    return { key, width: properties.width, height: properties.height };
}

/** Stores an image or an audio clip, according to the content of `bytes`. */
export async function storeUpload(
    context: AppContext,
    ownerId: number,
    bytes: Buffer,
    originProof?: OriginProof,
): Promise<UploadResponse> {
    const fileType = await fileTypeFromBuffer(bytes);
    if (!fileType) {
        throw new ApiError(415, 'UNSUPPORTED_MEDIA', 'file is empty or has an unknown format');
    }
    if (fileType.mime.startsWith('image/')) {
        return storeImage(context, ownerId, bytes, originProof);
    }
    const contentType = await validateAudio(bytes);
    return {
        key: await storeFiles(context, { ownerId, contentType, kind: 'audio' }, { full: bytes }),
    };
}

/** Deletes the upload unless it has been attached. */
export async function expireUpload({ db, mediaStorage }: AppContext, key: string): Promise<void> {
    db.delete(media)
        .where(and(eq(media.key, key), isNull(media.attachmentType)))
        .run();
    if (!db.select().from(media).where(eq(media.key, key)).get()) {
        await mediaStorage.deleteFiles(key);
    }
}
