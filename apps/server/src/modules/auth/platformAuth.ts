import type { PlatformLogin, Session } from '@shortroll/contracts/auth';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../db/database.ts';
import type { Actor } from '../../db/schema/actors.ts';
import { platformIdentities } from '../../db/schema/auth.ts';
import { ApiError } from '../../http/ApiError.ts';
import { createActor, getActorById } from '../users/actors.ts';
import type { Identity } from './identityVerifier.ts';
import { createSession } from './sessions.ts';

/** Never matches by email: a password account's email is unverified. */
function findOrCreateActor(context: AppContext, { issuer, subject }: Identity): Actor {
    const { db } = context;
    const identity = db
        .select()
        .from(platformIdentities)
        .where(and(eq(platformIdentities.issuer, issuer), eq(platformIdentities.subject, subject)))
        .get();
    if (identity) {
        return getActorById(db, identity.actorId);
    }
    const actor = createActor(context);
    db.insert(platformIdentities).values({ issuer, subject, actorId: actor.id }).run();
    return actor;
}

export async function logInWithPlatform(
    context: AppContext,
    { provider, identityToken, nonce }: PlatformLogin,
): Promise<Session> {
    const identity = await context.identityVerifiers.get(provider)?.(identityToken, nonce);
    if (!identity) {
        const message = `identityToken is not valid for provider ${provider}`;
        throw new ApiError(401, 'INVALID_IDENTITY_TOKEN', message);
    }
    return runInTransaction(context.db, () =>
        createSession(context, findOrCreateActor(context, identity)),
    );
}
