import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { follows } from '../../db/schema/follows.ts';
import type { JobType } from '../../jobs/JobQueue.ts';

/** For changes that `npm run admin` can make: that process has no sockets, but the server does. */
export const signalFollowersJob: JobType<{ authorId: number }> = {
    name: 'feed.signalFollowers',
    payloadSchema: z.object({ authorId: z.int() }),
};

export function signalFeedChange({ realtime }: AppContext, userId: number): void {
    realtime.sendToActor(userId, { type: 'feed.changed' });
}

/** Signals the feeds that can hold posts of `authorId`. */
export function signalFollowerFeeds(context: AppContext, authorId: number): void {
    const followerRows = context.db
        .select({ followerId: follows.followerId })
        .from(follows)
        .where(and(eq(follows.followeeId, authorId), eq(follows.state, 'accepted')))
        .all();
    for (const { followerId } of followerRows) {
        signalFeedChange(context, followerId);
    }
}
