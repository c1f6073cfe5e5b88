import { loginRequestSchema, sessionSchema, signupRequestSchema } from '@shortroll/contracts/auth';
import type { App } from '../../http/App.ts';
import { logInWithPassword, signUpWithPassword } from './passwordAuth.ts';
import { endSession } from './sessions.ts';

const AUTH_ROUTE_CONFIG = {
    access: 'public',
    rateLimit: { max: 10, timeWindow: '1 minute' },
} as const;

export function registerAuthModule(app: App): void {
    const { context } = app;

    app.post(
        '/auth/signup',
        {
            config: AUTH_ROUTE_CONFIG,
            schema: { body: signupRequestSchema, response: { 201: sessionSchema } },
        },
        async (request, reply) =>
            reply.code(201).send(await signUpWithPassword(context, request.body)),
    );

    app.post(
        '/auth/login',
        {
            config: AUTH_ROUTE_CONFIG,
            schema: { body: loginRequestSchema, response: { 200: sessionSchema } },
        },
        (request) => logInWithPassword(context, request.body),
    );

    app.post('/auth/logout', { config: { access: 'session' } }, (request, reply) => {
        endSession(context, request.viewer.id, request.sessionId);
        reply.code(204).send();
    });
}
