import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { federatedComments, federatedPosts } from '../../../db/schema/federation.ts';
import { type PostRow, posts } from '../../../db/schema/posts.ts';
import type { PostComment } from '../../../events.ts';
import { getActorById } from '../../users/actors.ts';
import { listReplyRecipients } from '../documents/noteDocuments.ts';
import type { FederationContext } from '../localActors.ts';
import { findFederatedPost, getNoteUri } from '../noteLookup.ts';
import { enqueueDeliveries } from './deliveryQueue.ts';
import { getSharedInboxUrls, listContactedInboxUrls, listFollowerInboxUrls } from './inboxes.ts';

function sendPost(
    federation: FederationContext,
    type: 'CreatePost' | 'UpdatePost',
    post: PostRow,
): void {
    const { db } = federation.data;
    const author = findFederatedPost(db, eq(posts.id, post.id))?.author;
    if (author) {
        enqueueDeliveries(federation, author, listFollowerInboxUrls(db, author.id), {
            type,
            postId: post.id,
        });
    }
}

/** Goes to every server that the author has contacted, because a former follower has a copy too. */
function sendNoteDeletion(
    federation: FederationContext,
    { authorId, publicId }: { authorId: number; publicId: string },
): void {
    const { db } = federation.data;
    const author = getActorById(db, authorId);
    const noteUri = getNoteUri(federation, author, publicId).href;
    enqueueDeliveries(federation, author, listContactedInboxUrls(db, authorId), {
        type: 'DeleteNote',
        noteUri,
    });
}

function sendReply(federation: FederationContext, { comment, post }: PostComment): void {
    const { db } = federation.data;
    const author = getActorById(db, comment.authorId);
    if (
        !author.federationEnabled ||
        !(post.remoteInfo ?? findFederatedPost(db, eq(posts.id, post.id)))
    ) {
        return;
    }
    const inboxUrls = getSharedInboxUrls(listReplyRecipients(db, { comment, post }));
    if (inboxUrls.length > 0) {
        db.insert(federatedComments).values({ commentId: comment.id }).run();
        enqueueDeliveries(federation, author, inboxUrls, {
            type: 'CreateReply',
            commentId: comment.id,
        });
    }
}

export function subscribeNotesToEvents(federation: FederationContext): void {
    const { db, events } = federation.data;

    events.on('post.published', (post) => {
        if (getActorById(db, post.authorId).federationEnabled) {
            const mediaToken = randomBytes(16).toString('hex');
            db.insert(federatedPosts).values({ postId: post.id, mediaToken }).run();
            sendPost(federation, 'CreatePost', post);
        }
    });
    events.on('post.updated', (post) => sendPost(federation, 'UpdatePost', post));
    events.on('post.deleted', (post) => {
        if (db.select().from(federatedPosts).where(eq(federatedPosts.postId, post.id)).get()) {
            sendNoteDeletion(federation, post);
        }
    });

    events.on('comment.created', (reply) => sendReply(federation, reply));
    events.on('comment.deleting', ({ comment }) => {
        if (
            db
                .select()
                .from(federatedComments)
                .where(eq(federatedComments.commentId, comment.id))
                .get()
        ) {
            sendNoteDeletion(federation, comment);
        }
    });
}
