import { Note } from '@fedify/vocab';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { type Actor, actors } from '../../db/schema/actors.ts';
import { federatedPosts, remoteNotes } from '../../db/schema/federation.ts';
import { type PostRow, posts } from '../../db/schema/posts.ts';
import { type FederationContext, isFederatingMember } from './localActors.ts';

export type FederatedPost = { post: PostRow; author: Actor; mediaToken: string };

/** Returns up to `limit` of the local posts that other servers may know of, newest first. */
export function listFederatedPosts(
    db: Database,
    condition: SQL | undefined,
    limit: number,
): FederatedPost[] {
    return db
        .select({ post: posts, author: actors, mediaToken: federatedPosts.mediaToken })
        .from(federatedPosts)
        .innerJoin(posts, and(eq(posts.id, federatedPosts.postId), eq(posts.status, 'published')))
        .innerJoin(actors, and(eq(actors.id, posts.authorId), isFederatingMember))
        .where(condition)
        .orderBy(desc(posts.id))
        .limit(limit)
        .all();
}

export function findFederatedPost(db: Database, condition: SQL): FederatedPost | undefined {
    return listFederatedPosts(db, condition, 1)[0];
}

export function findFederatedPostByUri(
    federation: FederationContext,
    uri: URL | null,
): PostRow | undefined {
    const publicId = parseNoteUri(federation, uri);
    return publicId
        ? findFederatedPost(federation.data.db, eq(posts.publicId, publicId))?.post
        : undefined;
}

/** `publicId` is that of a local post or comment. */
export function getNoteUri(federation: FederationContext, author: Actor, publicId: string): URL {
    return federation.getObjectUri(Note, { identifier: author.publicId, id: publicId });
}

/** The inverse of `getNoteUri`. */
export function parseNoteUri(federation: FederationContext, uri: URL | null): string | undefined {
    const route = federation.parseUri(uri);
    return route?.type === 'object' ? route.values.id : undefined;
}

/** Matching the author ensures that an actor can change only its own Notes. */
export function findRemoteNote(
    db: Database,
    authorId: number,
    uri: string,
): typeof remoteNotes.$inferSelect | undefined {
    return db
        .select()
        .from(remoteNotes)
        .where(and(eq(remoteNotes.uri, uri), eq(remoteNotes.authorId, authorId)))
        .get();
}

export function findRemotePost(db: Database, authorId: number, uri: string): PostRow | undefined {
    const postId = findRemoteNote(db, authorId, uri)?.postId;
    return postId ? db.select().from(posts).where(eq(posts.id, postId)).get() : undefined;
}

/** Returns undefined for a local post. */
export function findRemotePostUri(db: Database, postId: number): string | undefined {
    return db.select().from(remoteNotes).where(eq(remoteNotes.postId, postId)).get()?.uri;
}
