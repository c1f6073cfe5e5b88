import {
    loginRequestSchema,
    passwordResetSchema,
    platformLoginSchema,
    providerListSchema,
    sessionSchema,
    signupRequestSchema,
} from '@shortroll/contracts/auth';
import type { App } from '../../http/App.ts';
import { logInWithPassword, signUpWithPassword } from './passwordAuth.ts';
import { resetPassword } from './passwordReset.ts';
import { logInWithPlatform } from './platformAuth.ts';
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

    app.post(
        '/auth/platform',
        {
            config: AUTH_ROUTE_CONFIG,
            schema: { body: platformLoginSchema, response: { 200: sessionSchema } },
        },
        (request) => logInWithPlatform(context, request.body),
    );

    app.post(
        '/auth/password-reset',
        {
            config: AUTH_ROUTE_CONFIG,
            schema: { body: passwordResetSchema, response: { 200: sessionSchema } },
        },
        (request) => resetPassword(context, request.body),
    );

    app.get(
        '/auth/providers',
        { config: { access: 'public' }, schema: { response: { 200: providerListSchema } } },
        () => ({ providers: [...context.identityVerifiers.keys()] }),
    );

    app.post('/auth/logout', { config: { access: 'session' } }, (request, reply) => {
        endSession(context, request.viewer.id, request.sessionId);
        reply.code(204).send();
    });
}
