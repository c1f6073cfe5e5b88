import { and, eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { type ImageProperties, media, type MediaRow } from '../../db/schema/media.ts';
import { ApiError, requireFound } from '../../http/ApiError.ts';
import type { JobType } from '../../jobs/JobQueue.ts';

type UploadReference = Pick<MediaRow, 'key' | 'ownerId' | 'kind'>;
type Attachment = { attachmentType: NonNullable<MediaRow['attachmentType']>; attachmentId: number };

export const deleteMediaFilesJob: JobType<{ key: string }> = {
    name: 'media.deleteFiles',
    payloadSchema: z.object({ key: z.string() }),
};

function getUnattachedUpload(db: Database, { key, ownerId, kind }: UploadReference): MediaRow {
    const isOwnUpload = and(eq(media.key, key), eq(media.ownerId, ownerId));
    const upload = requireFound(db.select().from(media).where(isOwnUpload).get(), `media ${key}`);
    if (upload.kind !== kind) {
        throw new ApiError(400, 'INVALID_INPUT', `media ${key} is ${upload.kind}, not ${kind}`);
    }
    if (upload.attachmentType !== null) {
        throw new ApiError(409, 'MEDIA_ALREADY_ATTACHED', `media ${key} is already attached`);
    }
    return upload;
}

export function getImageProperties(db: Database, ownerId: number, key: string): ImageProperties {
    const upload = getUnattachedUpload(db, { key, ownerId, kind: 'image' });
    return requireFound(upload.imageProperties ?? undefined, `image ${key}`);
}

/** Throws a 404 for another member's key and a 409 for a key that is already attached. */
export function attachMedia(
    db: Database,
    upload: UploadReference,
    attachment: Attachment,
): MediaRow {
    const row = getUnattachedUpload(db, upload);
    db.update(media).set(attachment).where(eq(media.id, row.id)).run();
    return row;
}

export function matchAttachment({ attachmentType, attachmentId }: Attachment): SQL | undefined {
    return and(eq(media.attachmentType, attachmentType), eq(media.attachmentId, attachmentId));
}

/** Deletes the rows now and the files in a job. Call inside a transaction. */
export function deleteAttachedMedia({ db, jobQueue }: AppContext, attachment: Attachment): void {
    const deletedRows = db
        .delete(media)
        .where(matchAttachment(attachment))
        .returning({ key: media.key })
        .all();
    for (const { key } of deletedRows) {
        jobQueue.enqueueJob(deleteMediaFilesJob, { key });
    }
}

/** Deletes each file before its row, so an interrupted call leaves no unreferenced file. */
export async function purgeMedia(
    { db, mediaStorage }: AppContext,
    condition: SQL | undefined,
): Promise<void> {
    const nextFileQuery = db.select({ key: media.key }).from(media).where(condition).prepare();
    for (let file = nextFileQuery.get(); file; file = nextFileQuery.get()) {
        await mediaStorage.deleteFiles(file.key);
        db.delete(media).where(eq(media.key, file.key)).run();
    }
}
