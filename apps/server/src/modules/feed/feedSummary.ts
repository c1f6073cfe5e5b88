import { type FeedProgress, type FeedSummary, MAX_FEED_COUNT } from '@shortroll/contracts/feed';
import { and, count, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { type Actor, actors } from '../../db/schema/actors.ts';
import { feedEntries } from '../../db/schema/feed.ts';
import { follows } from '../../db/schema/follows.ts';
import { posts } from '../../db/schema/posts.ts';
import { cacheStatement, createLiteralLimit } from '../../db/statements.ts';
import { isActorVisible } from '../../db/visibility.ts';
import { postPreviewColumns, viewerIdParameter } from '../posts/postProjection.ts';
import { getFeedCursor } from './feedCursor.ts';
import { FEED_ORDER, isVisibleEntry } from './visibleEntries.ts';

const RECENTLY_SEEN_POST_COUNT = 9;

const getUnseenCountStatement = cacheStatement((db) => {
    const unseenEntries = db
        .select({ postId: feedEntries.postId })
        .from(feedEntries)
        .crossJoin(posts)
        .crossJoin(actors)
        .where(isVisibleEntry('unseen'))
        .limit(createLiteralLimit(MAX_FEED_COUNT))
        .as('unseen_entries');
    return db.select({ unseenCount: count() }).from(unseenEntries).prepare();
});

const getRecentlySeenStatement = cacheStatement((db) =>
    db
        .select(postPreviewColumns)
        .from(feedEntries)
        .crossJoin(posts)
        .crossJoin(actors)
        .where(isVisibleEntry('seen'))
        .orderBy(...FEED_ORDER)
        .limit(createLiteralLimit(RECENTLY_SEEN_POST_COUNT))
        .prepare(),
);

const getPendingFollowCountStatement = cacheStatement((db) =>
    db
        .select({ followCount: count() })
        .from(follows)
        .crossJoin(actors)
        .where(
            and(
                eq(follows.followerId, viewerIdParameter),
                eq(follows.state, sql`'pending'`),
                eq(actors.id, follows.followeeId),
                isActorVisible(viewerIdParameter),
            ),
        )
        .prepare(),
);

export function getFeedProgress(db: Database, viewerId: number): FeedProgress {
    return {
        unseenCount: getUnseenCountStatement(db).get({ viewerId })?.unseenCount ?? 0,
        cursor: getFeedCursor(db, viewerId),
    };
}

export function getFeedSummary(db: Database, viewer: Actor): FeedSummary {
    const { id: viewerId, federationEnabled, localFollowingCount, remoteFollowingCount } = viewer;
    return {
        ...getFeedProgress(db, viewerId),
        followingCount: localFollowingCount + (federationEnabled ? remoteFollowingCount : 0),
        pendingFollowCount: getPendingFollowCountStatement(db).get({ viewerId })?.followCount ?? 0,
        recentlySeenPosts: getRecentlySeenStatement(db).all({ viewerId }),
    };
}
