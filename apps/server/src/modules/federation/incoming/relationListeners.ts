import { type Accept, type Activity, Follow, Like, type Reject, type Undo } from '@fedify/vocab';
import { and, eq } from 'drizzle-orm';
import { runInTransaction } from '../../../db/database.ts';
import { actors } from '../../../db/schema/actors.ts';
import { activities, type ActivityRow } from '../../../db/schema/federation.ts';
import { posts } from '../../../db/schema/posts.ts';
import { isActorVisible } from '../../../db/visibility.ts';
import { acceptFollowRequest, followActor, removeFollow } from '../../follows/follows.ts';
import { likePost, unlikePost } from '../../likes/likes.ts';
import { canViewPost } from '../../posts/postAccess.ts';
import {
    deleteActivity,
    findActivity,
    findActivityByUri,
    saveActivity,
} from '../activityRecords.ts';
import {
    type FederationContext,
    findFederatingMemberWhere,
    findMemberByUri,
} from '../localActors.ts';
import { findFederatedPostByUri, parseNoteUri } from '../noteLookup.ts';
import { answerFollow } from '../outgoing/relationSubscriptions.ts';
import { findSender, resolveSender } from './senders.ts';

export async function handleFollow(federation: FederationContext, follow: Follow): Promise<void> {
    const { db } = federation.data;
    const member = findMemberByUri(federation, follow.objectId);
    const follower = member?.federationEnabled && (await resolveSender(federation, follow));
    if (!member || !follower) {
        return;
    }
    // Older Pixelfed servers send a Follow without an id.
    const uri = follow.id?.href ?? `${follower.uri}#follows/${member.publicId}`;
    const record = {
        type: 'Follow',
        actorId: follower.id,
        objectId: member.id,
        recipientId: member.id,
        uri,
    } as const;
    runInTransaction(db, () => {
        if (
            !findFederatingMemberWhere(
                db,
                and(eq(actors.id, member.id), isActorVisible(follower.id)),
            )
        ) {
            answerFollow(federation, 'Reject', record);
            return;
        }
        saveActivity(db, record);
        if (followActor(federation.data, follower.id, member.publicId) === 'accepted') {
            answerFollow(federation, 'Accept', record);
        }
    });
}

export async function handleLike(federation: FederationContext, like: Like): Promise<void> {
    const { db } = federation.data;
    const post = findFederatedPostByUri(federation, like.objectId);
    const sender = post && (await resolveSender(federation, like));
    const uri = like.id?.href;
    if (post && sender && uri && canViewPost(db, sender.id, post.id)) {
        runInTransaction(db, () => {
            saveActivity(db, {
                type: 'Like',
                actorId: sender.id,
                objectId: post.id,
                recipientId: post.authorId,
                uri,
            });
            likePost(federation.data, sender.id, post);
        });
    }
}

// Some servers embed the referenced activity under a new id, so both functions below fall back
// to matching its actor or object.

/** The member's Follow that an Accept or a Reject refers to. */
async function findAnsweredFollow(
    federation: FederationContext,
    answer: Activity,
): Promise<ActivityRow | undefined> {
    const { db } = federation.data;
    const sender = findSender(federation, answer);
    if (!sender) {
        return undefined;
    }
    const record = findActivityByUri(db, answer.objectId, eq(activities.recipientId, sender.id));
    if (record) {
        return record.type === 'Follow' ? record : undefined;
    }
    const follow = await answer.getObject({ crossOrigin: 'trust', suppressError: true });
    const member =
        follow instanceof Follow ? findMemberByUri(federation, follow.actorId) : undefined;
    return member && findActivity(db, { type: 'Follow', actorId: member.id, objectId: sender.id });
}

/** The sender's Follow or Like that an Undo refers to. */
async function findUndoneActivity(
    federation: FederationContext,
    undo: Undo,
    actorId: number,
): Promise<ActivityRow | undefined> {
    const { db } = federation.data;
    const record = findActivityByUri(db, undo.objectId, eq(activities.actorId, actorId));
    const activity = record
        ? null
        : await undo.getObject({ crossOrigin: 'trust', suppressError: true });
    if (activity instanceof Follow) {
        const member = findMemberByUri(federation, activity.objectId);
        return member && findActivity(db, { type: 'Follow', actorId, objectId: member.id });
    }
    if (activity instanceof Like) {
        const publicId = parseNoteUri(federation, activity.objectId) ?? '';
        const post = db.select().from(posts).where(eq(posts.publicId, publicId)).get();
        return post && findActivity(db, { type: 'Like', actorId, objectId: post.id });
    }
    return record;
}

function endRelation({ data: context }: FederationContext, record: ActivityRow): void {
    const { db } = context;
    runInTransaction(db, () => {
        deleteActivity(db, record);
        if (record.type === 'Follow') {
            removeFollow(context, { followerId: record.actorId, followeeId: record.objectId });
            return;
        }
        const post = db.select().from(posts).where(eq(posts.id, record.objectId)).get();
        if (post) {
            unlikePost(context, record.actorId, post);
        }
    });
}

export async function handleAccept(federation: FederationContext, accept: Accept): Promise<void> {
    const record = await findAnsweredFollow(federation, accept);
    if (record && findFederatingMemberWhere(federation.data.db, eq(actors.id, record.actorId))) {
        acceptFollowRequest(federation.data, {
            followerId: record.actorId,
            followeeId: record.objectId,
        });
    }
}

export async function handleReject(federation: FederationContext, reject: Reject): Promise<void> {
    const record = await findAnsweredFollow(federation, reject);
    if (record) {
        endRelation(federation, record);
    }
}

export async function handleUndo(federation: FederationContext, undo: Undo): Promise<void> {
    const sender = findSender(federation, undo);
    const record = sender && (await findUndoneActivity(federation, undo, sender.id));
    if (record) {
        endRelation(federation, record);
    }
}
