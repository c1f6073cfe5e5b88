import {
    Accept,
    type Activity,
    Create,
    Delete,
    Follow,
    Like,
    Person,
    PUBLIC_COLLECTION,
    Reject,
    Tombstone,
    Undo,
    Update,
} from '@fedify/vocab';
import { eq } from 'drizzle-orm';
import { comments } from '../../../db/schema/comments.ts';
import { posts } from '../../../db/schema/posts.ts';
import { findPostComment } from '../../comments/comments.ts';
import { createPerson } from '../documents/actorDocuments.ts';
import {
    createPostNote,
    createReplyNote,
    getWrapperProperties,
} from '../documents/noteDocuments.ts';
import { type FederationContext, findFederatingMember } from '../localActors.ts';
import { findFederatedPost } from '../noteLookup.ts';
import type { Delivery, Relation } from './deliveryQueue.ts';

const ACTIVITY_CLASSES = {
    Follow,
    Like,
    Accept,
    Reject,
    Undo,
    CreatePost: Create,
    UpdatePost: Update,
};

function buildRelation({ type, uri, actorUri, objectUri }: Relation): Activity {
    return new ACTIVITY_CLASSES[type]({
        id: new URL(uri),
        actor: new URL(actorUri),
        object: new URL(objectUri),
    });
}

/** Returns null if the content no longer exists or may no longer be federated. */
export async function buildActivity(
    federation: FederationContext,
    { senderIdentifier, activityUri, plan }: Delivery,
): Promise<Activity | null> {
    const { db } = federation.data;
    const sender = findFederatingMember(db, senderIdentifier);
    const isRetraction = ['DeleteNote', 'DeleteActor', 'Undo', 'Reject'].includes(plan.type);
    if (!sender && !isRetraction) {
        return null;
    }
    const id = new URL(activityUri);
    const actor = federation.getActorUri(senderIdentifier);

    switch (plan.type) {
        case 'Relation':
            return buildRelation(plan.relation);
        case 'Accept':
        case 'Reject':
        case 'Undo':
            return new ACTIVITY_CLASSES[plan.type]({
                id,
                actor,
                object: buildRelation(plan.relation),
            });
        case 'CreatePost':
        case 'UpdatePost': {
            const federatedPost = findFederatedPost(db, eq(posts.id, plan.postId));
            const note = federatedPost && createPostNote(federation, federatedPost);
            return note
                ? new ACTIVITY_CLASSES[plan.type]({ id, ...getWrapperProperties(note) })
                : null;
        }
        case 'CreateReply': {
            const reply = findPostComment(db, eq(comments.id, plan.commentId));
            const note = reply && createReplyNote(federation, reply);
            return note ? new Create({ id, ...getWrapperProperties(note) }) : null;
        }
        case 'DeleteNote':
            return new Delete({ id, actor, object: new Tombstone({ id: new URL(plan.noteUri) }) });
        case 'UpdateActor':
            return sender
                ? new Update({
                      id,
                      actor,
                      to: PUBLIC_COLLECTION,
                      object: await createPerson(federation, sender),
                  })
                : null;
        case 'DeleteActor':
            return new Delete({
                id,
                actor,
                to: PUBLIC_COLLECTION,
                object: new Person({ id: actor }),
            });
    }
}
