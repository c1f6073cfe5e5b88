import { type FeedStatus, type FeedStatusRequest, MAX_FEED_COUNT } from '@shortroll/contracts/feed';
import { and, eq, not } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { type Actor, actors } from '../../db/schema/actors.ts';
import { feedEntries } from '../../db/schema/feed.ts';
import { posts } from '../../db/schema/posts.ts';
import { cacheStatement, createLiteralLimit } from '../../db/statements.ts';
import { isPostVisibleInFeed } from '../../db/visibility.ts';
import {
    decodePageToken,
    isAfterPageKey,
    type PageKey,
    pageKeyParameters,
} from '../../http/pagination.ts';
import { viewerIdParameter } from '../posts/postProjection.ts';
import { getFeedSummary } from './feedSummary.ts';
import { isRequestedPost, isVisibleEntry } from './visibleEntries.ts';

/** Sorts before every entry: after the last page, paging returns nothing more. */
const END_OF_FEED_KEY: PageKey = { sortValue: Number.MIN_SAFE_INTEGER, id: 0 };

const getNewPostsStatement = cacheStatement((db) =>
    db
        .select({ postId: feedEntries.postId })
        .from(feedEntries)
        .crossJoin(posts)
        .crossJoin(actors)
        .where(
            and(
                isVisibleEntry('unseen'),
                not(isAfterPageKey(feedEntries.createdAt, feedEntries.postId, pageKeyParameters)),
                not(isRequestedPost),
            ),
        )
        .limit(createLiteralLimit(MAX_FEED_COUNT))
        .prepare(),
);

const getVisiblePostsStatement = cacheStatement((db) =>
    db
        .select({ publicId: posts.publicId })
        .from(posts)
        .crossJoin(actors)
        .where(
            and(
                isRequestedPost,
                eq(actors.id, posts.authorId),
                isPostVisibleInFeed(viewerIdParameter),
            ),
        )
        .prepare(),
);

/** Compares the posts that the app holds with the viewer's feed. */
export function getFeedStatus(
    db: Database,
    viewer: Actor,
    { postIds, nextPageToken }: FeedStatusRequest,
): FeedStatus {
    const pageKey = nextPageToken === null ? END_OF_FEED_KEY : decodePageToken(nextPageToken);
    const parameters = { viewerId: viewer.id, postIdsJson: JSON.stringify(postIds), ...pageKey };
    const visiblePosts = getVisiblePostsStatement(db).all(parameters);
    const visiblePostIds = new Set(visiblePosts.map((post) => post.publicId));
    return {
        summary: getFeedSummary(db, viewer),
        newPostCount: getNewPostsStatement(db).all(parameters).length,
        removedPostIds: [...new Set(postIds).difference(visiblePostIds)],
    };
}
