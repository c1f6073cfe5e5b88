import type { FeedCursor } from '@shortroll/contracts/feed';
import { eq, sql } from 'drizzle-orm';
import { formatTimestamp } from '../../clock.ts';
import type { Database } from '../../db/database.ts';
import { feedCursors } from '../../db/schema/feed.ts';
import { cacheStatement } from '../../db/statements.ts';
import { viewerIdParameter } from '../posts/postProjection.ts';

export type CursorPosition = { createdAt: number; postId: number; postPublicId: string };

const getCursorStatement = cacheStatement((db) =>
    db.select().from(feedCursors).where(eq(feedCursors.userId, viewerIdParameter)).prepare(),
);

export function getFeedCursor(db: Database, viewerId: number): FeedCursor | null {
    const cursor = getCursorStatement(db).get({ viewerId });
    return cursor
        ? { lastSeenPostAt: formatTimestamp(cursor.createdAt), lastSeenPostId: cursor.postPublicId }
        : null;
}

/** Has no effect unless `position` is greater than the stored cursor. */
export function advanceFeedCursor(db: Database, userId: number, position: CursorPosition): void {
    db.insert(feedCursors)
        .values({ userId, ...position })
        .onConflictDoUpdate({
            target: feedCursors.userId,
            set: position,
            setWhere: sql`(excluded.created_at, excluded.post_id) > (created_at, post_id)`,
        })
        .run();
}
