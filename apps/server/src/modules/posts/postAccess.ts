import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { actors } from '../../db/schema/actors.ts';
import { type PostRow, posts } from '../../db/schema/posts.ts';
import { isPostVisible } from '../../db/visibility.ts';
import { ApiError, requireFound } from '../../http/ApiError.ts';

function findVisiblePostRow(db: Database, viewerId: number, condition: SQL): PostRow | undefined {
    return db
        .select({ post: posts })
        .from(posts)
        .innerJoin(actors, eq(actors.id, posts.authorId))
        .where(and(condition, isPostVisible(viewerId)))
        .get()?.post;
}

export function canViewPost(db: Database, viewerId: number, postId: number): boolean {
    return findVisiblePostRow(db, viewerId, eq(posts.id, postId)) !== undefined;
}

export function getVisiblePostRow(db: Database, viewerId: number, publicId: string): PostRow {
    const post = findVisiblePostRow(db, viewerId, eq(posts.publicId, publicId));
    return requireFound(post, `post ${publicId}`);
}

export function getOwnPostRow(db: Database, viewerId: number, publicId: string): PostRow {
    const post = getVisiblePostRow(db, viewerId, publicId);
    if (post.authorId !== viewerId) {
        throw new ApiError(403, 'FORBIDDEN', `post ${publicId} belongs to another account`);
    }
    return post;
}
