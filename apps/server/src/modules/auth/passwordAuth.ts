import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import type { Credentials, Session } from '@shortroll/contracts/auth';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../db/database.ts';
import { actors } from '../../db/schema/actors.ts';
import { passwordCredentials } from '../../db/schema/auth.ts';
import { ApiError } from '../../http/ApiError.ts';
import { createActor } from '../users/actors.ts';
import { createSession } from './sessions.ts';

export async function signUpWithPassword(
    context: AppContext,
    { email, password }: Credentials,
): Promise<Session> {
    // The library's default algorithm is Argon2id.
    const passwordHash = await hashPassword(password);
    return runInTransaction(context.db, () => {
        const actor = createActor(context);
        const { changes } = context.db
            .insert(passwordCredentials)
            .values({ actorId: actor.id, email, passwordHash })
            .onConflictDoNothing()
            .run();
        if (changes === 0) {
            throw new ApiError(409, 'EMAIL_TAKEN', 'email belongs to an existing account');
        }
        return createSession(context, actor);
    });
}

export async function logInWithPassword(
    context: AppContext,
    { email, password }: Credentials,
): Promise<Session> {
    const account = context.db
        .select({ actor: actors, passwordHash: passwordCredentials.passwordHash })
        .from(passwordCredentials)
        .innerJoin(actors, eq(actors.id, passwordCredentials.actorId))
        .where(eq(passwordCredentials.email, email))
        .get();
    if (!account || !(await verifyPassword(account.passwordHash, password))) {
        throw new ApiError(401, 'INVALID_CREDENTIALS', 'email or password is incorrect');
    }
    return createSession(context, account.actor);
}
