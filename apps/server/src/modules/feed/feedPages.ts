import { FEED_PAGE_SIZE, type FeedPage } from '@shortroll/contracts/feed';
import { and } from 'drizzle-orm';
import { cacheStatement, type Database } from '../../db/database.ts';
import { actors } from '../../db/schema/actors.ts';
import { feedEntries } from '../../db/schema/feed.ts';
import { posts } from '../../db/schema/posts.ts';
import { decodePageToken, isAfterPageKey, pageKeyParameters } from '../../http/pagination.ts';
import { postProjection, serializePostPage } from '../posts/postProjection.ts';
import { getFeedSummary } from './feedSummary.ts';
import { FEED_ORDER, isVisibleEntry } from './visibleEntries.ts';

const getUnseenPostsStatement = cacheStatement((db) =>
    db
        .select(postProjection)
        .from(feedEntries)
        .crossJoin(posts)
        .crossJoin(actors)
        .where(
            and(
                isVisibleEntry('unseen'),
                isAfterPageKey(feedEntries.createdAt, feedEntries.postId, pageKeyParameters),
            ),
        )
        .orderBy(...FEED_ORDER)
        .limit(FEED_PAGE_SIZE + 1)
        .prepare(),
);

/** Returns a page of unseen posts. Reading changes no state. */
export function getFeedPage(db: Database, viewerId: number, pageToken?: string): FeedPage {
    const rows = getUnseenPostsStatement(db).all({ viewerId, ...decodePageToken(pageToken) });
    return {
        ...serializePostPage(rows, FEED_PAGE_SIZE),
        summary: pageToken === undefined ? getFeedSummary(db, viewerId) : null,
    };
}
