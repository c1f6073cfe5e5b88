import { FEED_PAGE_SIZE } from '@shortroll/contracts/feed';
import { and } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { type Actor, actors } from '../../db/schema/actors.ts';
import { feedEntries } from '../../db/schema/feed.ts';
import { posts } from '../../db/schema/posts.ts';
import { cacheStatement, createLiteralLimit } from '../../db/statements.ts';
import { decodePageToken, isAfterPageKey, pageKeyParameters } from '../../http/pagination.ts';
import { postPageColumns, serializePostPage } from '../posts/postProjection.ts';
import { getFeedSummary } from './feedSummary.ts';
import { FEED_ORDER, isVisibleEntry } from './visibleEntries.ts';

const getUnseenPostsStatement = cacheStatement((db) =>
    db
        .select(postPageColumns)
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
        .limit(createLiteralLimit(FEED_PAGE_SIZE + 1))
        .prepare(),
);

/** Returns a serialized `FeedPage` of unseen posts. Reading changes no state. */
export function getFeedPageJson(db: Database, viewer: Actor, pageToken?: string): string {
    const pageKey = decodePageToken(pageToken);
    const rows = getUnseenPostsStatement(db).all({ viewerId: viewer.id, ...pageKey });
    const summary = pageToken === undefined ? getFeedSummary(db, viewer) : null;
    return serializePostPage(rows, FEED_PAGE_SIZE, { summary });
}
