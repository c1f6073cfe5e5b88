import { hash, randomInt } from 'node:crypto';
import { hash as hashPassword } from '@node-rs/argon2';
import type { PasswordReset, Session } from '@shortroll/contracts/auth';
import { and, eq, gt } from 'drizzle-orm';
import { HOUR_MS } from '../../clock.ts';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../db/database.ts';
import { passwordCredentials } from '../../db/schema/auth.ts';
import { ApiError, requireFound } from '../../http/ApiError.ts';
import { getActorById } from '../users/actors.ts';
import { createSession, endAllSessions } from './sessions.ts';

/** Omits characters that are easily confused, such as 0 and O. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

function createCodeGroup(): string {
    return Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** Returns a single-use code that is valid for an hour and replaces any earlier code. */
export function issueResetCode({ db, clock }: AppContext, email: string): string {
    const groups = Array.from({ length: 3 }, createCodeGroup);
    const [credentials] = db
        .update(passwordCredentials)
        .set({
            resetCodeHash: hash('sha256', groups.join('')),
            resetCodeExpiresAt: clock.now() + HOUR_MS,
        })
        .where(eq(passwordCredentials.email, email))
        .returning()
        .all();
    requireFound(credentials, `password account ${email}`);
    return groups.join('-');
}

/** Ends all sessions of the account and starts a new one. */
export async function resetPassword(
    context: AppContext,
    { code, password }: PasswordReset,
): Promise<Session> {
    const { db, clock } = context;
    const passwordHash = await hashPassword(password);
    return runInTransaction(db, () => {
        const [credentials] = db
            .update(passwordCredentials)
            .set({ passwordHash, resetCodeHash: null, resetCodeExpiresAt: null })
            .where(
                and(
                    eq(passwordCredentials.resetCodeHash, hash('sha256', code)),
                    gt(passwordCredentials.resetCodeExpiresAt, clock.now()),
                ),
            )
            .returning()
            .all();
        if (!credentials) {
            throw new ApiError(400, 'INVALID_RESET_CODE', 'code is unknown, used or expired');
        }
        endAllSessions(context, credentials.actorId);
        return createSession(context, getActorById(db, credentials.actorId));
    });
}
