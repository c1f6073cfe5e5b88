import { type Activity, isActor } from '@fedify/vocab';
import type { FederationContext } from '../localActors.ts';
import { findRemoteActorByUri, type RemoteActor, saveRemoteActor } from '../remoteActors.ts';

// Fedify has verified that `activity.actorId` signed the activity before any listener runs.

export function findSender(
    federation: FederationContext,
    activity: Activity,
): RemoteActor | undefined {
    return findRemoteActorByUri(federation.data.db, activity.actorId);
}

/** Fetches and stores an unknown sender. Returns undefined for a suspended one. */
export async function resolveSender(
    federation: FederationContext,
    activity: Activity,
): Promise<RemoteActor | undefined> {
    let sender = findSender(federation, activity);
    if (!sender && activity.actorId) {
        const document = await federation.lookupObject(activity.actorId);
        if (isActor(document) && document.id?.href === activity.actorId.href) {
            sender = await saveRemoteActor(federation.data, document);
        }
    }
    return sender?.status === 'active' ? sender : undefined;
}
