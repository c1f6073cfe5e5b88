import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { deleteInBatches } from '../../db/batchDeletion.ts';
import { runInTransaction } from '../../db/database.ts';
import { feedEntries } from '../../db/schema/feed.ts';
import { deletedPosts, type PostRow, posts } from '../../db/schema/posts.ts';
import type { JobType } from '../../jobs/JobQueue.ts';
import { deleteAttachedMedia } from '../media/attachments.ts';

export const purgePostJob: JobType<{ postId: number }> = {
    name: 'post.purge',
    payloadSchema: z.object({ postId: z.int() }),
};

/** Makes the post invisible now. A job deletes its rows, of which there is one per follower. */
export function deletePost(context: AppContext, post: PostRow): void {
    const { db, events, jobQueue } = context;
    const { id: postId, authorId, clientId } = post;
    runInTransaction(db, () => {
        db.update(posts).set({ status: 'deleted' }).where(eq(posts.id, postId)).run();
        if (clientId !== null) {
            db.insert(deletedPosts).values({ authorId, clientId }).onConflictDoNothing().run();
        }
        deleteAttachedMedia(context, { attachmentType: 'post', attachmentId: postId });
        jobQueue.enqueueJob(purgePostJob, { postId });
        events.emit('post.deleted', post);
    });
}

export async function purgePost({ db }: AppContext, postId: number): Promise<void> {
    await deleteInBatches(db, feedEntries, eq(feedEntries.postId, postId));
    db.delete(posts).where(eq(posts.id, postId)).run();
}
