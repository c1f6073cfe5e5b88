import type { RequestContext } from '@fedify/fedify';
import type { AppContext } from '../../../context.ts';
import { getFollowState } from '../../follows/followQueries.ts';
import { SERVER_ACTOR } from '../localActors.ts';
import { findRemoteActorByUri } from '../remoteActors.ts';

export type FederationRequest = RequestContext<AppContext>;

export async function findSignerId(request: FederationRequest): Promise<number | undefined> {
    if (!request.request.headers.has('signature')) {
        return undefined;
    }
    const documentLoader = await request.getDocumentLoader({ identifier: SERVER_ACTOR.identifier });
    const signer = await request.getSignedKeyOwner({ documentLoader });
    const actor = findRemoteActorByUri(request.data.db, signer?.id ?? null);
    return actor?.status === 'active' ? actor.id : undefined;
}

export async function isSignedByFollower(
    request: FederationRequest,
    followeeId: number,
): Promise<boolean> {
    const followerId = await findSignerId(request);
    return (
        followerId !== undefined &&
        getFollowState(request.data.db, { followerId, followeeId }) === 'accepted'
    );
}
