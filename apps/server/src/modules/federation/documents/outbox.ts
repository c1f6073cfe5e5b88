import type { Note } from '@fedify/vocab';
import { and, eq, lt } from 'drizzle-orm';
import { posts } from '../../../db/schema/posts.ts';
import { findFederatingMember } from '../localActors.ts';
import { listFederatedPosts } from '../noteLookup.ts';
import { getOutboxUri } from './actorDocuments.ts';
import { createPostNote, serializeNote } from './noteDocuments.ts';
import { type FederationRequest, isSignedByFollower } from './signedRequests.ts';

const OUTBOX_PAGE_SIZE = 4;
const CONTEXT = { '@context': 'https://www.w3.org/ns/activitystreams' };

async function createOutboxItem(note: Note): Promise<object> {
    return {
        id: `${note.id}#create`,
        type: 'Create',
        actor: note.attributionId,
        published: note.published,
        to: note.toIds,
        cc: note.ccIds,
        object: await serializeNote(note),
    };
}

/**
 * Returns the collection, one of its pages, or null if the request may not read it. The wrappers
 * are plain JSON, because Fedify's JSON-LD compaction of a collection blocks the event loop.
 */
export async function getOutboxDocument(
    request: FederationRequest,
    identifier: string,
): Promise<object | null> {
    const author = findFederatingMember(request.data.db, identifier);
    const isFollower = author && (await isSignedByFollower(request, author.id));
    if (!author || (author.isPrivate && !isFollower)) {
        return null;
    }
    const outboxUri = getOutboxUri(request, identifier);
    const cursor = request.url.searchParams.get('cursor');
    if (cursor === null) {
        return {
            ...CONTEXT,
            id: outboxUri,
            type: 'OrderedCollection',
            first: `${outboxUri}?cursor=`,
        };
    }

    const condition = and(
        eq(posts.authorId, author.id),
        cursor ? lt(posts.publicId, cursor) : undefined,
        isFollower ? undefined : eq(posts.visibility, 'public'),
    );
    const page = listFederatedPosts(request.data.db, condition, OUTBOX_PAGE_SIZE);
    const nextCursor = page[OUTBOX_PAGE_SIZE - 1]?.post.publicId;
    const notes = page.map((federatedPost) => createPostNote(request, federatedPost));
    return {
        ...CONTEXT,
        id: request.url,
        type: 'OrderedCollectionPage',
        partOf: outboxUri,
        next: nextCursor && `${outboxUri}?cursor=${nextCursor}`,
        orderedItems: await Promise.all(notes.map(createOutboxItem)),
    };
}
