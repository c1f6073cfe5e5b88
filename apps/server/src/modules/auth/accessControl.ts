import type { Actor } from '../../db/schema/actors.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { App } from '../../http/App.ts';
import { authenticateToken } from './sessions.ts';

/**
 * - `public`: no session.
 * - `session`: a valid session, also before Profile setup and while suspended.
 * - `active`: a session of an account that is not suspended.
 * - `member` (default): an active account with a handle.
 * - `moderator`: a member with the moderator role.
 */
type AccessLevel = 'public' | 'session' | 'active' | 'member' | 'moderator';

declare module 'fastify' {
    interface FastifyContextConfig {
        access?: AccessLevel;
    }
    interface FastifyRequest {
        /** The authenticated actor. Not set on `public` routes. */
        viewer: Actor;
        sessionId: number;
    }
}

export function assertAccess(viewer: Actor, access: Exclude<AccessLevel, 'public'>): void {
    if (access === 'session') {
        return;
    }
    if (viewer.status !== 'active') {
        throw new ApiError(403, 'ACCOUNT_SUSPENDED', `account status is ${viewer.status}`);
    }
    if (access !== 'active' && viewer.handle === null) {
        throw new ApiError(403, 'PROFILE_REQUIRED', 'handle must be set with PATCH /me first');
    }
    if (access === 'moderator' && viewer.role !== 'moderator') {
        throw new ApiError(403, 'FORBIDDEN', 'route requires the moderator role');
    }
}

/** Enforces each route's `config.access` before the request body is read. */
export function registerAccessControl(app: App): void {
    app.decorateRequest('viewer');
    app.decorateRequest('sessionId', 0);
    // preParsing runs after the rate limiter's onRequest hook, so refused requests are counted.
    app.addHook('preParsing', async (request) => {
        const { access = 'member' } = request.routeOptions.config;
        if (access === 'public' || request.is404) {
            return;
        }
        const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
        const { viewer, sessionId } = authenticateToken(app.context, token);
        assertAccess(viewer, access);
        request.viewer = viewer;
        request.sessionId = sessionId;
    });
}
