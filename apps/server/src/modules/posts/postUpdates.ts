import { and, eq, ne } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../db/database.ts';
import { type PostRow, posts } from '../../db/schema/posts.ts';

export function updateCaption({ db, events }: AppContext, post: PostRow, caption: string): void {
    runInTransaction(db, () => {
        db.update(posts).set({ caption }).where(eq(posts.id, post.id)).run();
        events.emit('post.updated', { ...post, caption });
    });
}

/** A hidden post keeps its feed entries, so unhiding restores each follower's seen state. */
export function setPostHidden({ db, events }: AppContext, postId: number, isHidden: boolean): void {
    runInTransaction(db, () => {
        const [post] = db
            .update(posts)
            .set({ status: isHidden ? 'hidden' : 'published' })
            .where(and(eq(posts.id, postId), ne(posts.status, 'deleted')))
            .returning()
            .all();
        if (post) {
            events.emit('post.moderated', post);
        }
    });
}
