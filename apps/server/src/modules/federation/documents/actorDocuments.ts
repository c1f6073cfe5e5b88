import { Application, Endpoints, Image, Person } from '@fedify/vocab';
import type { Actor } from '../../../db/schema/actors.ts';
import { convertTextToHtml } from '../html.ts';
import { type FederationContext, SERVER_ACTOR } from '../localActors.ts';
import { getAvatarUrl } from '../mediaUrls.ts';

type ActorProperties = ConstructorParameters<typeof Person>[0];

export function getOutboxUri(federation: FederationContext, identifier: string): URL {
    return new URL(`${federation.getActorUri(identifier)}/outbox`);
}

async function getActorProperties(
    federation: FederationContext,
    identifier: string,
): Promise<ActorProperties> {
    const [keyPair] = await federation.getActorKeyPairs(identifier);
    return {
        id: federation.getActorUri(identifier),
        inbox: federation.getInboxUri(identifier),
        outbox: getOutboxUri(federation, identifier),
        followers: federation.getFollowersUri(identifier),
        following: federation.getFollowingUri(identifier),
        endpoints: new Endpoints({ sharedInbox: federation.getInboxUri() }),
        publicKey: keyPair?.cryptographicKey,
    };
}

export async function createPerson(federation: FederationContext, member: Actor): Promise<Person> {
    const avatarUrl = getAvatarUrl(federation.canonicalOrigin, member);
    return new Person({
        ...(await getActorProperties(federation, member.publicId)),
        preferredUsername: member.handle,
        name: member.displayName || member.handle,
        summary: convertTextToHtml(member.bio),
        manuallyApprovesFollowers: member.isPrivate,
        icon: avatarUrl && new Image({ url: avatarUrl, mediaType: 'image/jpeg' }),
    });
}

export async function createServerActor(federation: FederationContext): Promise<Application> {
    return new Application({
        ...(await getActorProperties(federation, SERVER_ACTOR.identifier)),
        preferredUsername: SERVER_ACTOR.username,
        manuallyApprovesFollowers: true,
    });
}
