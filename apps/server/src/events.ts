import type { FollowState } from '@shortroll/contracts/users';
import type { Actor } from './db/schema/actors.ts';
import type { CommentRow } from './db/schema/comments.ts';
import type { PostRow } from './db/schema/posts.ts';

export type FollowPair = { followerId: number; followeeId: number };
export type PostComment = { comment: CommentRow; post: PostRow };

/**
 * Each event is emitted inside the transaction that causes it. Listeners are synchronous, so the
 * rows and jobs that they write commit or roll back with that transaction.
 */
export type DomainEvents = {
    'profile.updated': [{ previousActor: Actor; actor: Actor }];
    'actor.statusChanged': [Actor];
    'follow.created': [FollowPair & { state: FollowState }];
    /** A pending follow became accepted. */
    'follow.accepted': [FollowPair];
    'follow.removed': [FollowPair];
    'post.published': [PostRow];
    'post.updated': [PostRow];
    /** A moderator hid the post, or the operator unhid it. */
    'post.moderated': [PostRow];
    'post.deleted': [PostRow];
    'comment.created': [PostComment];
    /** Emitted before the row is deleted, while the rows that refer to it still exist. */
    'comment.deleting': [PostComment];
    'like.created': [{ actorId: number; post: PostRow }];
    'like.removed': [{ actorId: number; post: PostRow }];
};
