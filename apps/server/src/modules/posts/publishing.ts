import type { PublishRequest } from '@shortroll/contracts/publishing';
import { and, eq } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import type { AppContext } from '../../context.ts';
import { type Database, runInTransaction } from '../../db/database.ts';
import type { Actor } from '../../db/schema/actors.ts';
import type { ImageProperties } from '../../db/schema/media.ts';
import { deletedPosts, type PostRow, posts } from '../../db/schema/posts.ts';
import { ApiError } from '../../http/ApiError.ts';
import { attachMedia, getImageProperties } from '../media/attachments.ts';
import { claimOriginBadge } from '../media/originReceipts.ts';
import { insertPhotoDetails } from './photoDetails.ts';

type NewPost = Omit<typeof posts.$inferInsert, 'id' | 'publicId' | keyof ImageProperties>;

function attachPostMedia(db: Database, post: PostRow): void {
    const ownerId = post.authorId;
    const attachment = { attachmentType: 'post', attachmentId: post.id } as const;
    attachMedia(db, { key: post.imageKey, ownerId, kind: 'image' }, attachment);
    for (const key of [post.ambientAudioKey, post.voiceNoteKey]) {
        if (key !== null) {
            attachMedia(db, { key, ownerId, kind: 'audio' }, attachment);
        }
    }
}

/** Inserts a local or remote post and attaches its media, which must be uploads of its author. */
export function insertPost({ db, clock, events }: AppContext, newPost: NewPost): PostRow {
    const { authorId, imageKey } = newPost;
    // A future timestamp from a remote server would keep the post at the top of every feed.
    const createdAt = Math.min(newPost.createdAt, clock.now());
    return runInTransaction(db, () => {
        const imageProperties = getImageProperties(db, authorId, imageKey);
        const post = db
            .insert(posts)
            .values({ ...newPost, ...imageProperties, createdAt, publicId: createUuidV7() })
            .returning()
            .get();
        attachPostMedia(db, post);
        events.emit('post.published', post);
        return post;
    });
}

function findPostByClientId(db: Database, authorId: number, clientId: string): PostRow | undefined {
    const deletedPost = db
        .select()
        .from(deletedPosts)
        .where(and(eq(deletedPosts.authorId, authorId), eq(deletedPosts.clientId, clientId)))
        .get();
    if (deletedPost) {
        throw new ApiError(409, 'POST_DELETED', `the post with clientId ${clientId} was deleted`);
    }
    return db
        .select()
        .from(posts)
        .where(and(eq(posts.authorId, authorId), eq(posts.clientId, clientId)))
        .get();
}

/** Idempotent per `request.clientId`: a repeated request returns the existing post. */
export function publishPost(
    context: AppContext,
    author: Actor,
    { details, ...request }: PublishRequest,
): { post: PostRow; isCreated: boolean } {
    const existingPost = findPostByClientId(context.db, author.id, request.clientId);
    if (existingPost) {
        return { post: existingPost, isCreated: false };
    }
    return runInTransaction(context.db, () => {
        const post = insertPost(context, {
            ...request,
            altText: request.altText || null,
            authorId: author.id,
            visibility: author.isPrivate ? 'followers' : 'public',
            originVerified: claimOriginBadge(context.db, request.imageKey),
            createdAt: context.clock.now(),
        });
        if (details) {
            insertPhotoDetails(context, post.id, details);
        }
        return { post, isCreated: true };
    });
}
