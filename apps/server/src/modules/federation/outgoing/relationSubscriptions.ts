import type { ActivityRow } from '../../../db/schema/federation.ts';
import type { FollowPair } from '../../../events.ts';
import { getActorById } from '../../users/actors.ts';
import {
    type ActivityKey,
    deleteActivity,
    findActivity,
    saveActivity,
} from '../activityRecords.ts';
import type { FederationContext } from '../localActors.ts';
import { findRemotePostUri } from '../noteLookup.ts';
import { findRemoteActor } from '../remoteActors.ts';
import { createActivityUri, enqueueDeliveries } from './deliveryQueue.ts';

function getFollowKey({ followerId, followeeId }: FollowPair): ActivityKey {
    return { type: 'Follow', actorId: followerId, objectId: followeeId };
}

/** Sends a member's Follow or Like, or its Undo. Has no effect if the recipient is local. */
function sendRelation(
    federation: FederationContext,
    type: 'Relation' | 'Undo',
    record: ActivityRow,
): void {
    const { db } = federation.data;
    const recipient = findRemoteActor(db, record.recipientId);
    const objectUri =
        record.type === 'Follow' ? recipient?.uri : findRemotePostUri(db, record.objectId);
    if (recipient && objectUri) {
        const sender = getActorById(db, record.actorId);
        const actorUri = federation.getActorUri(sender.publicId).href;
        const relation = { type: record.type, uri: record.uri, actorUri, objectUri };
        enqueueDeliveries(federation, sender, [recipient.inboxUrl], { type, relation });
    }
}

/** Answers a remote actor's Follow. Has no effect if the follower is local. */
export function answerFollow(
    federation: FederationContext,
    type: 'Accept' | 'Reject',
    record: ActivityRow,
): void {
    const { db } = federation.data;
    const follower = findRemoteActor(db, record.actorId);
    if (follower) {
        const sender = getActorById(db, record.recipientId);
        const objectUri = federation.getActorUri(sender.publicId).href;
        const relation = { type: record.type, uri: record.uri, actorUri: follower.uri, objectUri };
        enqueueDeliveries(federation, sender, [follower.inboxUrl], { type, relation });
    }
}

function startRelation(federation: FederationContext, key: ActivityKey, recipientId: number): void {
    const { db } = federation.data;
    if (getActorById(db, recipientId).isRemote) {
        const record = {
            ...key,
            recipientId,
            uri: createActivityUri(federation, getActorById(db, key.actorId)),
        };
        saveActivity(db, record);
        sendRelation(federation, 'Relation', record);
    }
}

export function subscribeRelationsToEvents(federation: FederationContext): void {
    const { db, events } = federation.data;

    events.on('follow.created', (pair) =>
        startRelation(federation, getFollowKey(pair), pair.followeeId),
    );
    events.on('follow.accepted', (pair) => {
        const record = findActivity(db, getFollowKey(pair));
        if (record) {
            answerFollow(federation, 'Accept', record);
        }
    });
    // An incoming Undo or Reject deletes the record first, so it is not answered.
    events.on('follow.removed', (pair) => {
        const record = deleteActivity(db, getFollowKey(pair));
        if (record) {
            sendRelation(federation, 'Undo', record);
            answerFollow(federation, 'Reject', record);
        }
    });

    events.on('like.created', ({ actorId, post }) => {
        startRelation(federation, { type: 'Like', actorId, objectId: post.id }, post.authorId);
    });
    events.on('like.removed', ({ actorId, post }) => {
        const record = deleteActivity(db, { type: 'Like', actorId, objectId: post.id });
        if (record) {
            sendRelation(federation, 'Undo', record);
        }
    });
}
