import { isActor } from '@fedify/vocab';
import type { LookupFailure } from '@shortroll/contracts/users';
import { isAxiosError } from 'axios';
import { z } from 'zod';
import type { Config } from '../../config.ts';
import type { Actor } from '../../db/schema/actors.ts';
import { downloadBytes, isPermanentFailure } from './downloads.ts';
import { type FederationContext, SERVER_ACTOR } from './localActors.ts';
import { saveRemoteActor } from './remoteActors.ts';

const MAX_WEBFINGER_BYTES = 100_000;

const webFingerSchema = z.object({
    links: z.array(
        z.object({ rel: z.string(), type: z.string().nullish(), href: z.string().nullish() }),
    ),
});

/** Fedify's own WebFinger client does not distinguish an unknown account from a failure. */
async function findActorUri(config: Config, address: string): Promise<string | null> {
    const url = new URL(`https://${address.split('@')[1]}/.well-known/webfinger`);
    url.searchParams.set('resource', `acct:${address}`);
    const body = await downloadBytes(config, url.href, MAX_WEBFINGER_BYTES);
    const { links } = webFingerSchema.parse(JSON.parse(body.toString()));
    return links.find(({ rel, type }) => rel === 'self' && type?.includes('json'))?.href ?? null;
}

/** Fetches and stores the account at `address`, which has the form `user@server`. */
export async function lookUpRemoteActor(
    federation: FederationContext,
    address: string,
): Promise<Actor | LookupFailure> {
    let actorUri: string | null;
    try {
        actorUri = await findActorUri(federation.data.config, address);
    } catch (error) {
        return isAxiosError(error) && !isPermanentFailure(error.status)
            ? 'unreachable'
            : 'notFound';
    }
    const documentLoader = await federation.getDocumentLoader({
        identifier: SERVER_ACTOR.identifier,
    });
    const document = actorUri && (await federation.lookupObject(actorUri, { documentLoader }));
    return (isActor(document) && (await saveRemoteActor(federation.data, document))) || 'notFound';
}
