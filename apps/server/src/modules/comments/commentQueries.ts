import type { Comment, CommentPage } from '@shortroll/contracts/comments';
import { and, eq, gt, not, or, type SQL } from 'drizzle-orm';
import { formatTimestamp } from '../../clock.ts';
import type { Database } from '../../db/database.ts';
import { actors } from '../../db/schema/actors.ts';
import { comments } from '../../db/schema/comments.ts';
import { posts } from '../../db/schema/posts.ts';
import { areRemoteReactionsVisible, isActorVisible } from '../../db/visibility.ts';
import { requireFound } from '../../http/ApiError.ts';
import { createIdPage, decodePageToken, LIST_PAGE_SIZE } from '../../http/pagination.ts';
import { authorColumn } from '../users/authorColumn.ts';

function selectComments(db: Database, condition: SQL | undefined): CommentPage {
    const { id, publicId, text, createdAt } = comments;
    const rows = db
        .select({ id, publicId, text, createdAt, author: authorColumn })
        .from(comments)
        .innerJoin(actors, eq(actors.id, comments.authorId))
        .innerJoin(posts, eq(posts.id, comments.postId))
        .where(condition)
        .orderBy(comments.id)
        .limit(LIST_PAGE_SIZE + 1)
        .all();
    const page = createIdPage(rows);
    return {
        comments: page.rows.map((row) => ({
            id: row.publicId,
            author: row.author,
            text: row.text,
            createdAt: formatTimestamp(row.createdAt),
        })),
        nextPageToken: page.nextPageToken,
    };
}

export function getComment(db: Database, commentId: number): Comment {
    return requireFound(selectComments(db, eq(comments.id, commentId)).comments[0], 'comment');
}

/** Oldest first. The caller checks that the viewer may see the post. */
export function listComments(
    db: Database,
    viewerId: number,
    postId: number,
    pageToken: string | undefined,
): CommentPage {
    return selectComments(
        db,
        and(
            eq(comments.postId, postId),
            pageToken === undefined ? undefined : gt(comments.id, decodePageToken(pageToken).id),
            isActorVisible(viewerId),
            or(not(actors.isRemote), areRemoteReactionsVisible(viewerId)),
        ),
    );
}
