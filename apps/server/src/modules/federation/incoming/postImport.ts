import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { DAY_MS } from '../../../clock.ts';
import type { AppContext } from '../../../context.ts';
import { runInTransaction } from '../../../db/database.ts';
import { remoteNotes } from '../../../db/schema/federation.ts';
import { posts } from '../../../db/schema/posts.ts';
import type { JobType } from '../../../jobs/JobQueue.ts';
import { insertPost } from '../../posts/publishing.ts';
import { findRemoteNote } from '../noteLookup.ts';
import { remotePostSchema } from '../noteParsing.ts';
import { findRemoteActor } from '../remoteActors.ts';
import { storeRemoteImage } from '../remoteImages.ts';

const postImportSchema = z.object({
    isUpdate: z.boolean(),
    uri: z.string(),
    authorId: z.int(),
    createdAt: z.int(),
    content: remotePostSchema,
});
type PostImport = z.infer<typeof postImportSchema>;

/** A job, so that a failed image download is retried and the post is not missed. */
export const importPostJob: JobType<PostImport> = {
    name: 'federation.importPost',
    payloadSchema: postImportSchema,
    concurrency: 8,
    maxAgeMs: DAY_MS,
};

export async function importPost(
    context: AppContext,
    { isUpdate, uri, authorId, createdAt, content }: PostImport,
): Promise<void> {
    const { db } = context;
    const { imageUrl, visibility, ...editableFields } = content;
    const existingNote = findRemoteNote(db, authorId, uri);
    if (isUpdate && existingNote?.postId) {
        db.update(posts).set(editableFields).where(eq(posts.id, existingNote.postId)).run();
    }
    if (isUpdate || existingNote || !findRemoteActor(db, authorId)) {
        return;
    }

    const imageKey = await storeRemoteImage(context, authorId, imageUrl);
    // A Delete can have arrived during the download.
    if (imageKey && !findRemoteNote(db, authorId, uri)) {
        runInTransaction(db, () => {
            const post = insertPost(context, {
                ...editableFields,
                authorId,
                createdAt,
                imageKey,
                visibility,
            });
            db.insert(remoteNotes).values({ uri, authorId, postId: post.id }).run();
        });
    }
}
