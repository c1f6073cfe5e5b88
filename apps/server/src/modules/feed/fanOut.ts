import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { type Database, runInTransaction } from '../../db/database.ts';
import { actors } from '../../db/schema/actors.ts';
import { feedEntries } from '../../db/schema/feed.ts';
import { follows } from '../../db/schema/follows.ts';
import { posts } from '../../db/schema/posts.ts';
import { cacheStatement, createParameter } from '../../db/statements.ts';
import type { JobType } from '../../jobs/JobQueue.ts';
import { signalFeedChange } from './feedSignals.ts';

/** Bounds the time for which one transaction blocks other requests. */
const ENTRY_BATCH_SIZE = 500;

type FanOutPosition = { postId: number; afterFollowerId: number };

export const fanOutJob: JobType<FanOutPosition> = {
    name: 'feed.fanOut',
    payloadSchema: z.object({ postId: z.int(), afterFollowerId: z.int() }),
};

const getInsertEntryStatement = cacheStatement((db) =>
    db
        .insert(feedEntries)
        .values({
            userId: createParameter('userId'),
            isSeen: false,
            createdAt: createParameter('createdAt'),
            postId: createParameter('postId'),
        })
        .onConflictDoNothing()
        .prepare(),
);

/** An existing entry keeps its seen state. */
export function insertUnseenEntry(
    db: Database,
    entry: { userId: number; createdAt: number; postId: number },
): void {
    getInsertEntryStatement(db).run(entry);
}

function listLocalFollowerIds(db: Database, authorId: number, afterFollowerId: number): number[] {
    return db
        .select({ followerId: follows.followerId })
        .from(follows)
        .innerJoin(actors, and(eq(actors.id, follows.followerId), eq(actors.isRemote, false)))
        .where(
            and(
                eq(follows.followeeId, authorId),
                eq(follows.state, 'accepted'),
                gt(follows.followerId, afterFollowerId),
            ),
        )
        .orderBy(follows.followerId)
        .limit(ENTRY_BATCH_SIZE)
        .all()
        .map((row) => row.followerId);
}

/** Writes one batch of unseen entries, and enqueues a job for the next batch if it was full. */
export function fanOutPost(context: AppContext, { postId, afterFollowerId }: FanOutPosition): void {
    const { db, jobQueue } = context;
    const post = db.select().from(posts).where(eq(posts.id, postId)).get();
    if (!post || post.status === 'deleted') {
        return;
    }
    const followerIds = listLocalFollowerIds(db, post.authorId, afterFollowerId);
    const lastFollowerId = followerIds.at(-1);
    if (lastFollowerId === undefined) {
        return;
    }
    const { createdAt } = post;
    runInTransaction(db, () => {
        for (const userId of followerIds) {
            insertUnseenEntry(db, { userId, createdAt, postId });
        }
        if (followerIds.length === ENTRY_BATCH_SIZE) {
            jobQueue.enqueueJob(fanOutJob, { postId, afterFollowerId: lastFollowerId });
        }
    });
    for (const followerId of followerIds) {
        signalFeedChange(context, followerId);
    }
}
