import { hash } from 'node:crypto';
import type { Federation, RequestContext } from '@fedify/fedify';
import { type Actor as ActorDocument, Person, Tombstone } from '@fedify/vocab';
import { eq } from 'drizzle-orm';
import serverPackage from '../../../../package.json' with { type: 'json' };
import type { AppContext } from '../../../context.ts';
import { actors } from '../../../db/schema/actors.ts';
import { deletedActors } from '../../../db/schema/federation.ts';
import { findFederatingMember, findFederatingMemberWhere, SERVER_ACTOR } from '../localActors.ts';
import { ensureSigningKey, findSigningKey, loadKeyPairs } from '../signingKeys.ts';
import { createPerson, createServerActor } from './actorDocuments.ts';

async function dispatchActor(
    federation: RequestContext<AppContext>,
    identifier: string,
): Promise<ActorDocument | Tombstone | null> {
    const { db } = federation.data;
    const id = federation.getActorUri(identifier);
    if (identifier === SERVER_ACTOR.identifier) {
        return createServerActor(federation);
    }
    const member = findFederatingMember(db, identifier);
    if (member) {
        return createPerson(federation, member);
    }
    if (
        db
            .select()
            .from(deletedActors)
            .where(eq(deletedActors.identifierHash, hash('sha256', identifier)))
            .get()
    ) {
        return new Tombstone({ id });
    }
    // Fedify runs inbox listeners only for an existing actor. This document is never served.
    const isInboxRequest = federation.request.method === 'POST';
    return isInboxRequest && findSigningKey(db, identifier) ? new Person({ id }) : null;
}

export function registerActorDispatchers(federation: Federation<AppContext>): void {
    federation
        .setActorDispatcher('/actors/{identifier}', dispatchActor)
        .mapHandle(({ data: { db } }, username) =>
            username === SERVER_ACTOR.username
                ? SERVER_ACTOR.identifier
                : (findFederatingMemberWhere(db, eq(actors.handle, username.toLowerCase()))
                      ?.publicId ?? null),
        )
        .setKeyPairsDispatcher(async ({ data: { db } }, identifier) => {
            if (identifier === SERVER_ACTOR.identifier || findFederatingMember(db, identifier)) {
                await ensureSigningKey(db, identifier);
            }
            return loadKeyPairs(db, identifier);
        });

    // Both collections are always empty, so they expose no member.
    function dispatchEmptyCollection(
        { data }: { data: AppContext },
        identifier: string,
    ): { items: never[] } | null {
        return findFederatingMember(data.db, identifier) ? { items: [] } : null;
    }
    federation.setFollowersDispatcher('/actors/{identifier}/followers', dispatchEmptyCollection);
    federation.setFollowingDispatcher('/actors/{identifier}/following', dispatchEmptyCollection);

    federation.setNodeInfoDispatcher('/nodeinfo/2.1', () => ({
        software: { name: 'shortroll', version: serverPackage.version },
        protocols: ['activitypub'],
        openRegistrations: true,
        // Usage is withheld: it would count members who have federation off.
        usage: { users: {}, localPosts: 0, localComments: 0 },
    }));
}
