import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { follows } from '../../db/schema/follows.ts';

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
