import { type Create, isActor, Note, Update } from '@fedify/vocab';
import { MAX_COMMENT_LENGTH } from '@shortroll/contracts/comments';
import { and, eq, inArray } from 'drizzle-orm';
import { type Database, runInTransaction } from '../../../db/database.ts';
import { actors } from '../../../db/schema/actors.ts';
import { comments } from '../../../db/schema/comments.ts';
import { remoteNotes } from '../../../db/schema/federation.ts';
import { follows } from '../../../db/schema/follows.ts';
import type { PostRow } from '../../../db/schema/posts.ts';
import { createComment } from '../../comments/comments.ts';
import { canViewPost } from '../../posts/postAccess.ts';
import { convertHtmlToText } from '../html.ts';
import { type FederationContext, findFederatingMemberWhere } from '../localActors.ts';
import { findFederatedPostByUri, findRemoteNote, findRemotePost } from '../noteLookup.ts';
import { getNoteVisibility, parseRemotePost } from '../noteParsing.ts';
import { saveRemoteActor } from '../remoteActors.ts';
import { importPostJob } from './postImport.ts';
import { findSender, resolveSender } from './senders.ts';

type OwnNote = Note & { id: URL };

function isOwnNote(object: unknown, { actorId }: Create | Update): object is OwnNote {
    return (
        object instanceof Note &&
        actorId !== null &&
        object.id?.origin === actorId.origin &&
        object.attributionId?.href === actorId.href
    );
}

function hasFederatingFollower(db: Database, actorId: number): boolean {
    const followerIds = db
        .select({ id: follows.followerId })
        .from(follows)
        .where(and(eq(follows.followeeId, actorId), eq(follows.state, 'accepted')));
    return findFederatingMemberWhere(db, inArray(actors.id, followerIds)) !== undefined;
}

async function receivePost(
    federation: FederationContext,
    activity: Create | Update,
    note: OwnNote,
): Promise<void> {
    const { db, clock, jobQueue } = federation.data;
    const author = findSender(federation, activity);
    const content =
        author &&
        hasFederatingFollower(db, author.id) &&
        (await parseRemotePost(note, author.followersUrl));
    if (content) {
        const uri = note.id.href;
        const publishedAt = note.published?.epochMilliseconds ?? Infinity;
        const createdAt = Math.max(0, Math.min(publishedAt, clock.now()));
        const isUpdate = activity instanceof Update;
        jobQueue.enqueueJob(
            importPostJob,
            { isUpdate, uri, authorId: author.id, createdAt, content },
            { orderingKey: uri },
        );
    }
}

/** A local post, or a remote post if the reply is by that post's own author. */
function findReplyTarget(
    federation: FederationContext,
    activity: Create,
    targetUri: URL,
): PostRow | undefined {
    const sender = findSender(federation, activity);
    return (
        findFederatedPostByUri(federation, targetUri) ??
        (sender && findRemotePost(federation.data.db, sender.id, targetUri.href))
    );
}

async function receiveReply(
    federation: FederationContext,
    activity: Create,
    note: OwnNote,
    targetUri: URL,
): Promise<void> {
    const { db } = federation.data;
    const post = findReplyTarget(federation, activity, targetUri);
    const author = post && (await resolveSender(federation, activity));
    if (!post || !author || !canViewPost(db, author.id, post.id)) {
        return;
    }
    // A comment is visible to the post's whole audience, so a narrower reply would leak.
    const visibility = getNoteVisibility(note, author.followersUrl);
    const isShareable = visibility === 'public' || visibility === post.visibility;
    const text = convertHtmlToText(note.content, MAX_COMMENT_LENGTH);
    if (isShareable && text !== '' && !findRemoteNote(db, author.id, note.id.href)) {
        runInTransaction(db, () => {
            const comment = createComment(federation.data, post, { authorId: author.id, text });
            db.insert(remoteNotes)
                .values({ uri: note.id.href, authorId: author.id, commentId: comment.id })
                .run();
        });
    }
}

function updateReply(db: Database, authorId: number, note: OwnNote): void {
    const commentId = findRemoteNote(db, authorId, note.id.href)?.commentId;
    if (commentId) {
        const text = convertHtmlToText(note.content, MAX_COMMENT_LENGTH);
        db.update(comments).set({ text }).where(eq(comments.id, commentId)).run();
    }
}

export async function handleCreate(federation: FederationContext, create: Create): Promise<void> {
    const note = await create.getObject({ suppressError: true });
    if (!isOwnNote(note, create)) {
        return;
    }
    if (note.replyTargetId) {
        await receiveReply(federation, create, note, note.replyTargetId);
    } else {
        await receivePost(federation, create, note);
    }
}

export async function handleUpdate(federation: FederationContext, update: Update): Promise<void> {
    const sender = findSender(federation, update);
    if (!sender) {
        return;
    }
    const object = await update.getObject({ suppressError: true });
    if (isActor(object) && object.id?.href === sender.uri) {
        await saveRemoteActor(federation.data, object);
    } else if (isOwnNote(object, update) && object.replyTargetId) {
        updateReply(federation.data.db, sender.id, object);
    } else if (isOwnNote(object, update)) {
        await receivePost(federation, update, object);
    }
}
