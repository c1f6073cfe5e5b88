import { hash } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { deleteInBatches } from '../../db/batchDeletion.ts';
import { runInTransaction } from '../../db/database.ts';
import { type Actor, actors, retiredHandles } from '../../db/schema/actors.ts';
import { passwordCredentials, platformIdentities } from '../../db/schema/auth.ts';
import { comments } from '../../db/schema/comments.ts';
import { feedEntries } from '../../db/schema/feed.ts';
import { media } from '../../db/schema/media.ts';
import { likes, posts } from '../../db/schema/posts.ts';
import type { JobType } from '../../jobs/JobQueue.ts';
import { endAllSessions } from '../auth/sessions.ts';
import { purgeMedia } from '../media/attachments.ts';
import { purgeConversations } from '../messages/conversations.ts';
import { purgePost } from '../posts/postDeletion.ts';
import { setActorStatus } from '../users/actorStatus.ts';
import { scheduleCompaction, truncateWriteAheadLog } from './databaseCompaction.ts';

export const purgeAccountJob: JobType<{ actorId: number }> = {
    name: 'account.purge',
    payloadSchema: z.object({ actorId: z.int() }),
};

/** Hides a local or remote account and ends its access now. A job deletes its data. */
export function deleteAccount(context: AppContext, actor: Actor): void {
    const { db, jobQueue } = context;
    runInTransaction(db, () => {
        setActorStatus(context, actor, 'deleting');
        endAllSessions(context, actor.id);
        db.delete(passwordCredentials).where(eq(passwordCredentials.actorId, actor.id)).run();
        db.delete(platformIdentities).where(eq(platformIdentities.actorId, actor.id)).run();
        if (actor.handle !== null && !actor.isRemote) {
            const handleHash = hash('sha256', actor.handle);
            db.insert(retiredHandles).values({ handleHash }).onConflictDoNothing().run();
        }
        jobQueue.enqueueJob(purgeAccountJob, { actorId: actor.id });
    });
}

/** Each step is idempotent, so a purge that a restart interrupts runs again from the start. */
export async function purgeAccount(context: AppContext, actorId: number): Promise<void> {
    const { db } = context;
    const postRows = db
        .select({ id: posts.id })
        .from(posts)
        .where(eq(posts.authorId, actorId))
        .all();
    for (const post of postRows) {
        await purgePost(context, post.id);
        await yieldToEventLoop();
    }
    await deleteInBatches(db, feedEntries, eq(feedEntries.userId, actorId));
    await deleteInBatches(db, likes, eq(likes.actorId, actorId));
    await deleteInBatches(db, comments, eq(comments.authorId, actorId));
    await purgeConversations(context, actorId);
    await purgeMedia(context, eq(media.ownerId, actorId));
    // The remaining tables cascade.
    db.delete(actors).where(eq(actors.id, actorId)).run();
    scheduleCompaction(context);
    truncateWriteAheadLog(db);
}
