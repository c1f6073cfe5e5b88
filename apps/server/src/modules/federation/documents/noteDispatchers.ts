import type { Federation } from '@fedify/fedify';
import { Note } from '@fedify/vocab';
import { and, eq, inArray } from 'drizzle-orm';
import type { AppContext } from '../../../context.ts';
import { comments } from '../../../db/schema/comments.ts';
import { federatedComments } from '../../../db/schema/federation.ts';
import { posts } from '../../../db/schema/posts.ts';
import { findPostComment } from '../../comments/comments.ts';
import { getActorById } from '../../users/actors.ts';
import { findFederatingMember } from '../localActors.ts';
import { findFederatedPost } from '../noteLookup.ts';
import {
    createPostNote,
    createReplyNote,
    isPublicPost,
    listReplyRecipients,
} from './noteDocuments.ts';
import { type FederationRequest, findSignerId, isSignedByFollower } from './signedRequests.ts';

async function dispatchPost(
    request: FederationRequest,
    authorId: number,
    publicId: string,
): Promise<Note | null> {
    const federatedPost = findFederatedPost(request.data.db, eq(posts.publicId, publicId));
    if (federatedPost?.author.id !== authorId) {
        return null;
    }
    const isAllowed =
        isPublicPost(federatedPost.post, federatedPost.author) ||
        (await isSignedByFollower(request, authorId));
    return isAllowed ? createPostNote(request, federatedPost) : null;
}

async function dispatchReply(
    request: FederationRequest,
    authorId: number,
    publicId: string,
): Promise<Note | null> {
    const { db } = request.data;
    const isFederated = inArray(comments.id, db.select().from(federatedComments));
    const reply = findPostComment(
        db,
        and(eq(comments.publicId, publicId), eq(posts.status, 'published'), isFederated),
    );
    if (reply?.comment.authorId !== authorId) {
        return null;
    }
    const signerId = await findSignerId(request);
    const isAllowed =
        isPublicPost(reply.post, getActorById(db, reply.post.authorId)) ||
        listReplyRecipients(db, reply).some(({ id }) => id === signerId);
    return isAllowed ? createReplyNote(request, reply) : null;
}

export function registerNoteDispatchers(federation: Federation<AppContext>): void {
    federation.setObjectDispatcher(
        Note,
        '/actors/{identifier}/notes/{id}',
        async (request, { identifier, id }) => {
            const author = findFederatingMember(request.data.db, identifier);
            return author
                ? ((await dispatchPost(request, author.id, id)) ??
                      dispatchReply(request, author.id, id))
                : null;
        },
    );
}
