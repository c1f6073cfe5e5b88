import { type Activity, Image, Mention, Note, PUBLIC_COLLECTION } from '@fedify/vocab';
import { and, eq, inArray, or } from 'drizzle-orm';
import { Temporal } from 'temporal-polyfill';
import type { Database } from '../../../db/database.ts';
import { type Actor, actors } from '../../../db/schema/actors.ts';
import { comments } from '../../../db/schema/comments.ts';
import type { PostRow } from '../../../db/schema/posts.ts';
import { isActorVisible } from '../../../db/visibility.ts';
import type { PostComment } from '../../../events.ts';
import { canViewPost } from '../../posts/postAccess.ts';
import { getActorById } from '../../users/actors.ts';
import { convertTextToHtml } from '../html.ts';
import type { FederationContext } from '../localActors.ts';
import { getPostMediaUrl } from '../mediaUrls.ts';
import { type FederatedPost, findRemotePostUri, getNoteUri } from '../noteLookup.ts';
import { listRemoteActors, type RemoteActor } from '../remoteActors.ts';

type NoteProperties = ConstructorParameters<typeof Note>[0];

/** A local account's public posts become followers-only while the account is private. */
export function isPublicPost(post: PostRow, author: Actor): boolean {
    return post.visibility === 'public' && (author.isRemote || !author.isPrivate);
}

function getNoteProperties(
    federation: FederationContext,
    author: Actor,
    row: { publicId: string; createdAt: number },
    isPublic: boolean,
): NoteProperties & { ccs: URL[] } {
    const followersUri = federation.getFollowersUri(author.publicId);
    const id = getNoteUri(federation, author, row.publicId);
    return {
        id,
        url: id,
        attribution: federation.getActorUri(author.publicId),
        published: Temporal.Instant.fromEpochMilliseconds(row.createdAt),
        to: isPublic ? PUBLIC_COLLECTION : followersUri,
        ccs: [followersUri],
    };
}

/** Audio is linked from the content: Pixelfed drops a post that has an audio attachment. */
export function createPostNote(
    federation: FederationContext,
    { post, author, mediaToken }: FederatedPost,
): Note {
    const origin = federation.canonicalOrigin;
    const paragraphs = [
        convertTextToHtml(post.caption),
        post.ambientAudioKey &&
            `<p><a href="${getPostMediaUrl(origin, mediaToken, 'sound')}">Sound</a></p>`,
        post.voiceNoteKey &&
            `<p><a href="${getPostMediaUrl(origin, mediaToken, 'voice-note')}">Voice note</a></p>`,
    ];
    const image = new Image({
        url: getPostMediaUrl(origin, mediaToken, 'photo.jpg'),
        mediaType: 'image/jpeg',
        name: post.altText,
        width: post.width,
        height: post.height,
    });
    return new Note({
        ...getNoteProperties(federation, author, post, isPublicPost(post, author)),
        content: paragraphs.filter(Boolean).join(''),
        attachments: [image],
    });
}

/** The post's remote author, and the remote commenters who can still see the post. */
export function listReplyRecipients(db: Database, { comment, post }: PostComment): RemoteActor[] {
    const commenterIds = db
        .select({ id: comments.authorId })
        .from(comments)
        .where(eq(comments.postId, post.id));
    const isParticipant = or(eq(actors.id, post.authorId), inArray(actors.id, commenterIds));
    const participants = listRemoteActors(db, and(isParticipant, isActorVisible(comment.authorId)));
    return participants.filter((participant) => canViewPost(db, participant.id, post.id));
}

export function createReplyNote(
    federation: FederationContext,
    { comment, post }: PostComment,
): Note {
    const { db } = federation.data;
    const postAuthor = getActorById(db, post.authorId);
    const recipients = listReplyRecipients(db, { comment, post });
    const properties = getNoteProperties(
        federation,
        getActorById(db, comment.authorId),
        comment,
        isPublicPost(post, postAuthor),
    );
    return new Note({
        ...properties,
        ccs: [...properties.ccs, ...recipients.map(({ uri }) => new URL(uri))],
        tags: recipients.map(
            ({ uri, handle }) => new Mention({ href: new URL(uri), name: `@${handle}` }),
        ),
        replyTarget: new URL(
            findRemotePostUri(db, post.id) ?? getNoteUri(federation, postAuthor, post.publicId),
        ),
        content: convertTextToHtml(comment.text),
    });
}

/** The properties of a Create or an Update of `note`. */
export function getWrapperProperties(note: Note): ConstructorParameters<typeof Activity>[0] {
    return {
        actor: note.attributionId,
        object: note,
        published: note.published,
        tos: note.toIds,
        ccs: note.ccIds,
    };
}

/** Pixelfed needs the full Public IRI and arrays, which Fedify produces only in deliveries. */
export async function serializeNote(note: Note): Promise<object> {
    const document = (await note.toJsonLd()) as { attachment?: object };
    return {
        ...document,
        to: note.toIds,
        cc: note.ccIds,
        attachment: [document.attachment ?? []].flat(),
    };
}
