import type { Federation, RequestContext } from '@fedify/fedify';
import { Create, Note } from '@fedify/vocab';
import { and, eq, inArray, lt } from 'drizzle-orm';
import type { AppContext } from '../../../context.ts';
import { comments } from '../../../db/schema/comments.ts';
import { federatedComments } from '../../../db/schema/federation.ts';
import { posts } from '../../../db/schema/posts.ts';
import { findPostComment } from '../../comments/comments.ts';
import { getFollowState } from '../../follows/followQueries.ts';
import { getActorById } from '../../users/actors.ts';
import { findFederatingMember, SERVER_ACTOR } from '../localActors.ts';
import { findFederatedPost, listFederatedPosts } from '../noteLookup.ts';
import { findRemoteActorByUri } from '../remoteActors.ts';
import {
    createPostNote,
    createReplyNote,
    getWrapperProperties,
    isPublicPost,
    listReplyRecipients,
} from './noteDocuments.ts';

/** Small, because JSON-LD compaction blocks the event loop for about 1 ms per item. */
const OUTBOX_PAGE_SIZE = 3;

type FederationRequest = RequestContext<AppContext>;

async function findSignerId(request: FederationRequest): Promise<number | undefined> {
    if (!request.request.headers.has('signature')) {
        return undefined;
    }
    const documentLoader = await request.getDocumentLoader({ identifier: SERVER_ACTOR.identifier });
    const signer = await request.getSignedKeyOwner({ documentLoader });
    const actor = findRemoteActorByUri(request.data.db, signer?.id ?? null);
    return actor?.status === 'active' ? actor.id : undefined;
}

async function isSignedByFollower(
    request: FederationRequest,
    followeeId: number,
): Promise<boolean> {
    const followerId = await findSignerId(request);
    return (
        followerId !== undefined &&
        getFollowState(request.data.db, { followerId, followeeId }) === 'accepted'
    );
}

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

    federation
        .setOutboxDispatcher('/actors/{identifier}/outbox', async (request, identifier, cursor) => {
            const author = findFederatingMember(request.data.db, identifier);
            if (!author) {
                return null;
            }
            const condition = and(
                eq(posts.authorId, author.id),
                cursor ? lt(posts.publicId, cursor) : undefined,
                (await isSignedByFollower(request, author.id))
                    ? undefined
                    : eq(posts.visibility, 'public'),
            );
            const page = listFederatedPosts(request.data.db, condition, OUTBOX_PAGE_SIZE);
            const items = page
                .map((federatedPost) => createPostNote(request, federatedPost))
                .map(
                    (note) =>
                        new Create({
                            id: new URL(`${note.id}#create`),
                            ...getWrapperProperties(note),
                        }),
                );
            return { items, nextCursor: page[OUTBOX_PAGE_SIZE - 1]?.post.publicId };
        })
        .setFirstCursor(() => '')
        .authorize(async (request, identifier) => {
            const author = findFederatingMember(request.data.db, identifier);
            return (
                author !== undefined &&
                (!author.isPrivate || (await isSignedByFollower(request, author.id)))
            );
        });
}
