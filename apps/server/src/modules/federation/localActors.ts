import type { Context } from '@fedify/fedify';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { type Actor, actors } from '../../db/schema/actors.ts';

/** Fedify's context. Its `data` is the app's context. */
export type FederationContext = Context<AppContext>;

/** Signs the server's own fetches, so that a lookup does not reveal which member made it. */
export const SERVER_ACTOR = { identifier: 'server', username: 'shortroll.server' };

/** SQL condition on `actors`: a local member whom other servers may see. */
export const isFederatingMember = and(
    eq(actors.federationEnabled, true),
    eq(actors.status, 'active'),
    isNotNull(actors.handle),
);

export function findFederatingMemberWhere(
    db: Database,
    condition: SQL | undefined,
): Actor | undefined {
    return db.select().from(actors).where(and(condition, isFederatingMember)).get();
}

export function findFederatingMember(db: Database, identifier: string): Actor | undefined {
    return findFederatingMemberWhere(db, eq(actors.publicId, identifier));
}

/** Ignores the federation switch. */
export function findMemberByUri(federation: FederationContext, uri: URL | null): Actor | undefined {
    const route = federation.parseUri(uri);
    if (route?.type !== 'actor') {
        return undefined;
    }
    const isMember = and(eq(actors.publicId, route.identifier), eq(actors.isRemote, false));
    return federation.data.db.select().from(actors).where(isMember).get();
}
