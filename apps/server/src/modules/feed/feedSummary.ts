import { type FeedProgress, type FeedSummary, MAX_FEED_COUNT } from '@shortroll/contracts/feed';
import { count } from 'drizzle-orm';
import { cacheStatement, type Database } from '../../db/database.ts';
import { actors } from '../../db/schema/actors.ts';
import { feedEntries } from '../../db/schema/feed.ts';
import { posts } from '../../db/schema/posts.ts';
import { countRelatedActors } from '../follows/followQueries.ts';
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
        .limit(MAX_FEED_COUNT)
        .as('unseen_entries');
    return db.select({ unseenCount: count() }).from(unseenEntries).prepare();
});

const getRecentlySeenStatement = cacheStatement((db) =>
    db
        .select({ id: posts.publicId, imageKey: posts.imageKey, thumbhash: posts.thumbhash })
        .from(feedEntries)
        .crossJoin(posts)
        .crossJoin(actors)
        .where(isVisibleEntry('seen'))
        .orderBy(...FEED_ORDER)
        .limit(RECENTLY_SEEN_POST_COUNT)
        .prepare(),
);

export function getFeedProgress(db: Database, viewerId: number): FeedProgress {
    return {
        unseenCount: getUnseenCountStatement(db).get({ viewerId })?.unseenCount ?? 0,
        cursor: getFeedCursor(db, viewerId),
    };
}

export function getFeedSummary(db: Database, viewerId: number): FeedSummary {
    return {
        ...getFeedProgress(db, viewerId),
        followingCount: countRelatedActors(db, viewerId, 'following'),
        pendingFollowCount: countRelatedActors(db, viewerId, 'outgoingRequests'),
        recentlySeenPosts: getRecentlySeenStatement(db).all({ viewerId }),
    };
}
