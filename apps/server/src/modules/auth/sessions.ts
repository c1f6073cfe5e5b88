import { hash, randomBytes } from 'node:crypto';
import type { Session } from '@shortroll/contracts/auth';
import { eq } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import { DAY_MS } from '../../clock.ts';
import type { AppContext } from '../../context.ts';
import { type Actor, actors } from '../../db/schema/actors.ts';
import { sessions } from '../../db/schema/auth.ts';
import { cacheStatement, createParameter } from '../../db/statements.ts';
import { ApiError } from '../../http/ApiError.ts';
import { serializeCurrentUser } from '../users/actors.ts';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

/** Limits writes of `lastUsedAt`, so that reads rarely wait for an fsync. */
const LAST_USED_RESOLUTION_MS = DAY_MS;

const getSessionStatement = cacheStatement((db) =>
    db
        .select({ sessionId: sessions.id, lastUsedAt: sessions.lastUsedAt, viewer: actors })
        .from(sessions)
        .innerJoin(actors, eq(actors.id, sessions.actorId))
        .where(eq(sessions.tokenHash, createParameter('tokenHash')))
        .prepare(),
);

export function createSession({ db, clock }: AppContext, actor: Actor): Session {
    const token = randomBytes(32).toString('base64url');
    const publicId = createUuidV7();
    const tokenHash = hash('sha256', token);
    db.insert(sessions)
        .values({ publicId, tokenHash, actorId: actor.id, lastUsedAt: clock.now() })
        .run();
    return { token, sessionId: publicId, user: serializeCurrentUser(actor) };
}

/** Returns the session of `token` and extends its expiry, or throws a 401. */
export function authenticateToken(
    { db, clock }: AppContext,
    token: string,
): { sessionId: number; viewer: Actor } {
    const now = clock.now();
    const session = getSessionStatement(db).get({ tokenHash: hash('sha256', token) });
    if (
        !session ||
        session.viewer.status === 'deleting' ||
        now - session.lastUsedAt > SESSION_IDLE_TIMEOUT_MS
    ) {
        throw new ApiError(401, 'UNAUTHENTICATED', 'session token is missing, invalid or expired');
    }
    if (now - session.lastUsedAt > LAST_USED_RESOLUTION_MS) {
        db.update(sessions)
            .set({ lastUsedAt: now })
            .where(eq(sessions.id, session.sessionId))
            .run();
    }
    return session;
}

export function endSession({ db, realtime }: AppContext, actorId: number, sessionId: number): void {
    db.update(sessions).set({ tokenHash: null }).where(eq(sessions.id, sessionId)).run();
    realtime.closeConnections(actorId, sessionId);
}

export function endAllSessions({ db, realtime }: AppContext, actorId: number): void {
    db.update(sessions).set({ tokenHash: null }).where(eq(sessions.actorId, actorId)).run();
    realtime.closeConnections(actorId);
}
