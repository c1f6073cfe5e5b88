import { createFederation, type Federation } from '@fedify/fedify';
import { Accept, Create, Delete, Follow, Like, Reject, Undo, Update } from '@fedify/vocab';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/App.ts';
import type { RemoteLookup } from '../search/userSearch.ts';
import { DatabaseKvStore } from './DatabaseKvStore.ts';
import { registerActorDispatchers } from './documents/actorDispatchers.ts';
import { registerNoteDispatchers } from './documents/noteDispatchers.ts';
import { handleDelete, handleUnverifiedActivity } from './incoming/deletionListeners.ts';
import { handleCreate, handleUpdate } from './incoming/noteListeners.ts';
import { importPost, importPostJob } from './incoming/postImport.ts';
import {
    handleAccept,
    handleFollow,
    handleLike,
    handleReject,
    handleUndo,
} from './incoming/relationListeners.ts';
import { type FederationContext, SERVER_ACTOR } from './localActors.ts';
import { lookUpRemoteActor } from './lookup.ts';
import { registerFederatedMediaRoutes } from './mediaRoutes.ts';
import {
    deleteSigningKey,
    deleteSigningKeyJob,
    subscribeActorsToEvents,
} from './outgoing/actorSubscriptions.ts';
import { deliverActivity } from './outgoing/delivery.ts';
import { deliverJob } from './outgoing/deliveryQueue.ts';
import { subscribeNotesToEvents } from './outgoing/noteSubscriptions.ts';
import { subscribeRelationsToEvents } from './outgoing/relationSubscriptions.ts';
import { registerProtocolRoutes } from './protocolRoutes.ts';
import { downloadAvatar, downloadAvatarJob } from './remoteActors.ts';

/** Fedify acknowledges and ignores any other activity type. */
function registerInboxListeners(federation: Federation<AppContext>): void {
    federation
        .setInboxListeners('/actors/{identifier}/inbox', '/inbox')
        .setSharedKeyDispatcher(() => ({ identifier: SERVER_ACTOR.identifier }))
        .withIdempotency((_federation, { actorId, id }) => id && `${actorId} ${id}`)
        .onUnverifiedActivity(handleUnverifiedActivity)
        .on(Follow, handleFollow)
        .on(Accept, handleAccept)
        .on(Reject, handleReject)
        .on(Like, handleLike)
        .on(Undo, handleUndo)
        .on(Create, handleCreate)
        .on(Update, handleUpdate)
        .on(Delete, handleDelete);
}

function registerJobHandlers(federation: FederationContext): void {
    const context = federation.data;
    const { jobQueue } = context;
    jobQueue.registerHandler(deliverJob, (delivery) => deliverActivity(federation, delivery));
    jobQueue.registerHandler(importPostJob, (postImport) => importPost(context, postImport));
    jobQueue.registerHandler(downloadAvatarJob, ({ actorId }) => downloadAvatar(context, actorId));
    jobQueue.registerHandler(deleteSigningKeyJob, ({ identifier }) =>
        deleteSigningKey(context, identifier),
    );
}

/** Returns the lookup function for Search, which does not import this module. */
export function registerFederationModule(app: App): RemoteLookup {
    const { db, clock, config } = app.context;
    const federation = createFederation<AppContext>({
        kv: new DatabaseKvStore(db, clock),
        origin: config.PUBLIC_URL,
        allowPrivateAddress: config.FEDERATION_ALLOW_PRIVATE_ADDRESSES,
        userAgent: { software: 'Shortroll', url: config.PUBLIC_URL },
        // A server that verifies after answering cannot trigger Fedify's fallback to this format.
        firstKnock: 'draft-cavage-http-signatures-12',
    });
    registerActorDispatchers(federation);
    registerNoteDispatchers(federation);
    registerInboxListeners(federation);
    registerProtocolRoutes(app, federation);
    registerFederatedMediaRoutes(app);

    const federationContext = federation.createContext(new URL(config.PUBLIC_URL), app.context);
    registerJobHandlers(federationContext);
    subscribeActorsToEvents(federationContext);
    subscribeNotesToEvents(federationContext);
    subscribeRelationsToEvents(federationContext);
    return (address) => lookUpRemoteActor(federationContext, address);
}
