import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../db/database.ts';
import { likes, type PostRow } from '../../db/schema/posts.ts';

/** Idempotent. The caller checks that the actor may see `post`. */
export function likePost({ db, clock, events }: AppContext, actorId: number, post: PostRow): void {
    runInTransaction(db, () => {
        const like = { actorId, postId: post.id, createdAt: clock.now() };
        if (db.insert(likes).values(like).onConflictDoNothing().run().changes > 0) {
            events.emit('like.created', { actorId, post });
        }
    });
}

/** Idempotent. */
export function unlikePost({ db, events }: AppContext, actorId: number, post: PostRow): void {
    runInTransaction(db, () => {
        const isOwnLike = and(eq(likes.actorId, actorId), eq(likes.postId, post.id));
        if (db.delete(likes).where(isOwnLike).run().changes > 0) {
            events.emit('like.removed', { actorId, post });
        }
    });
}
