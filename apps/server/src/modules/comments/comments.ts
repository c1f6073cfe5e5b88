import { eq, type SQL } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import type { AppContext } from '../../context.ts';
import { type Database, runInTransaction } from '../../db/database.ts';
import { type CommentRow, comments } from '../../db/schema/comments.ts';
import { type PostRow, posts } from '../../db/schema/posts.ts';
import type { PostComment } from '../../events.ts';
import { ApiError, requireFound } from '../../http/ApiError.ts';
import { canViewPost } from '../posts/postAccess.ts';

type NewComment = Omit<typeof comments.$inferInsert, 'id' | 'publicId' | 'postId' | 'createdAt'>;

/** The caller checks that the comment's author may see `post`. */
export function createComment(
    { db, clock, events }: AppContext,
    post: PostRow,
    newComment: NewComment,
): CommentRow {
    return runInTransaction(db, () => {
        const comment = db
            .insert(comments)
            .values({
                ...newComment,
                publicId: createUuidV7(),
                postId: post.id,
                createdAt: clock.now(),
            })
            .returning()
            .get();
        events.emit('comment.created', { comment, post });
        return comment;
    });
}

export function findPostComment(db: Database, condition: SQL | undefined): PostComment | undefined {
    return db
        .select({ comment: comments, post: posts })
        .from(comments)
        .innerJoin(posts, eq(posts.id, comments.postId))
        .where(condition)
        .get();
}

/** A member may delete their own comment, and any comment on their post. */
export function getDeletableComment(db: Database, viewerId: number, publicId: string): PostComment {
    const row = findPostComment(db, eq(comments.publicId, publicId));
    const isVisible =
        row && (row.comment.authorId === viewerId || canViewPost(db, viewerId, row.post.id));
    const { comment, post } = requireFound(isVisible ? row : undefined, `comment ${publicId}`);
    if (comment.authorId !== viewerId && post.authorId !== viewerId) {
        throw new ApiError(403, 'FORBIDDEN', `comment ${publicId} belongs to another account`);
    }
    return { comment, post };
}

export function deleteComment({ db, events }: AppContext, postComment: PostComment): void {
    runInTransaction(db, () => {
        events.emit('comment.deleting', postComment);
        db.delete(comments).where(eq(comments.id, postComment.comment.id)).run();
    });
}
