import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { actors } from '../../db/schema/actors.ts';
import { feedEntries } from '../../db/schema/feed.ts';
import { posts } from '../../db/schema/posts.ts';
import { createParameter } from '../../db/statements.ts';
import { isPostAvailable, isPostVisibleInFeed } from '../../db/visibility.ts';
import { viewerIdParameter } from '../posts/postProjection.ts';

export const FEED_ORDER = [desc(feedEntries.createdAt), desc(feedEntries.postId)];

/**
 * SQL condition on `feed_entries CROSS JOIN posts CROSS JOIN actors`: the entry belongs to
 * `viewerId`, is in `seenState` and is visible. SQLite never reorders a CROSS JOIN, so the query
 * scans one primary key range of `feed_entries` at any follow count.
 */
export function isVisibleEntry(seenState: 'seen' | 'unseen'): SQL | undefined {
    return and(
        eq(feedEntries.userId, viewerIdParameter),
        eq(feedEntries.isSeen, seenState === 'seen' ? sql`1` : sql`0`),
        eq(posts.id, feedEntries.postId),
        eq(actors.id, posts.authorId),
        // The end of a follow deletes its unseen entries, so such an entry implies the follow.
        seenState === 'seen'
            ? isPostVisibleInFeed(viewerIdParameter)
            : isPostAvailable(viewerIdParameter),
    );
}

/** SQL condition on `posts`: the public id is in the JSON array bound as `postIdsJson`. */
export const isRequestedPost = sql`(
    ${posts.publicId} IN (SELECT value FROM json_each(${createParameter('postIdsJson')}))
)`;
