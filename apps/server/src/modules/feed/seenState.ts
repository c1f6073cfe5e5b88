import type { FeedProgress } from '@shortroll/contracts/feed';
import { and, eq, lte } from 'drizzle-orm';
import { type Database, runInTransaction } from '../../db/database.ts';
import { actors } from '../../db/schema/actors.ts';
import { feedEntries } from '../../db/schema/feed.ts';
import { posts } from '../../db/schema/posts.ts';
import { cacheStatement, createParameter } from '../../db/statements.ts';
import { viewerIdParameter } from '../posts/postProjection.ts';
import { advanceFeedCursor, type CursorPosition } from './feedCursor.ts';
import { getFeedProgress } from './feedSummary.ts';
import { FEED_ORDER, isRequestedPost, isVisibleEntry } from './visibleEntries.ts';

const positionColumns = {
    createdAt: feedEntries.createdAt,
    postId: feedEntries.postId,
    postPublicId: posts.publicId,
};

// No visibility check: a post that was seen and then hidden must not repeat when it is unhidden.
const getRequestedEntriesStatement = cacheStatement((db) =>
    db
        .select(positionColumns)
        .from(posts)
        .crossJoin(feedEntries)
        .where(
            and(
                isRequestedPost,
                eq(feedEntries.postId, posts.id),
                eq(feedEntries.userId, viewerIdParameter),
            ),
        )
        .orderBy(...FEED_ORDER)
        .prepare(),
);

const getEntriesThroughStatement = cacheStatement((db) =>
    db
        .select(positionColumns)
        .from(feedEntries)
        .crossJoin(posts)
        .crossJoin(actors)
        .where(
            and(
                isVisibleEntry('unseen'),
                lte(feedEntries.createdAt, createParameter('throughCreatedAt')),
            ),
        )
        .orderBy(...FEED_ORDER)
        .prepare(),
);

const getMarkSeenStatement = cacheStatement((db) =>
    db
        .update(feedEntries)
        .set({ isSeen: true })
        .where(
            and(
                eq(feedEntries.postId, createParameter('postId')),
                eq(feedEntries.userId, viewerIdParameter),
            ),
        )
        .prepare(),
);

/** `entries` is in feed order, so its first element is the cursor candidate. */
function markEntriesSeen(db: Database, viewerId: number, entries: CursorPosition[]): FeedProgress {
    const [newestEntry] = entries;
    if (newestEntry) {
        runInTransaction(db, () => {
            for (const { postId } of entries) {
                getMarkSeenStatement(db).run({ viewerId, postId });
            }
            advanceFeedCursor(db, viewerId, newestEntry);
        });
    }
    return getFeedProgress(db, viewerId);
}

/** Idempotent and order-independent. Ids without an entry in the viewer's feed are ignored. */
export function markPostsSeen(db: Database, viewerId: number, postIds: string[]): FeedProgress {
    const postIdsJson = JSON.stringify(postIds);
    const entries = getRequestedEntriesStatement(db).all({ viewerId, postIdsJson });
    return markEntriesSeen(db, viewerId, entries);
}

/** Marks the visible posts created at or before `throughCreatedAt`. */
export function markAllPostsSeen(
    db: Database,
    viewerId: number,
    throughCreatedAt: number,
): FeedProgress {
    const entries = getEntriesThroughStatement(db).all({ viewerId, throughCreatedAt });
    return markEntriesSeen(db, viewerId, entries);
}
