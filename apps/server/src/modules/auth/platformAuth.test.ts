import { hash } from 'node:crypto';
import { OAuth2Issuer, OAuth2Server } from 'oauth2-mock-server';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createTestApp } from '../../testing/testApp.ts';
import { createClient } from '../../testing/users.ts';
import { createOpenIdVerifier } from './identityVerifier.ts';

const provider = new OAuth2Server();
beforeAll(async () => {
    await provider.issuer.keys.generate('RS256', { kid: 'key' });
    await provider.start(0, '127.0.0.1');
    provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
});
afterAll(() => provider.stop());

let client;
beforeEach(async () => {
    const issuer = provider.issuer.url;
    const verifier = createOpenIdVerifier({ issuer, jwksUrl: `${issuer}/jwks` }, ['shortroll']);
    client = createClient(
        await createTestApp({ identityVerifiers: new Map([['google', verifier]]) }),
    );
});

async function logIn(claims = {}, issuer = provider.issuer) {
    const validClaims = { sub: 'subject', aud: 'shortroll', nonce: hash('sha256', 'nonce') };
    const identityToken = await issuer.buildToken({
        scopesOrTransform: (_header, payload) => Object.assign(payload, validClaims, claims),
    });
    return client.post('/auth/platform', { provider: 'google', identityToken, nonce: 'nonce' });
}

it('lists only the configured providers', async () => {
    expect((await client.get('/auth/providers')).json()).toEqual({ providers: ['google'] });
});

it('returns the same account for the same subject', async () => {
    const { user } = (await logIn({ email: 'old@example.com' })).json();

    expect((await logIn({ email: 'new@example.com' })).json().user.id).toBe(user.id);
});

it('does not open the password account that has the same email', async () => {
    const email = 'name@example.com';
    const { user } = (
        await client.post('/auth/signup', { email, password: 'correct horse' })
    ).json();

    expect((await logIn({ email })).json().user.id).not.toBe(user.id);
});

it.each([
    { aud: 'other-app' },
    { iss: 'https://other.test' },
    { exp: 1 },
    { exp: undefined },
    { nonce: 'nonce' },
    { nonce: undefined },
])('refuses a token with the claim %o', async (claims) => {
    expect((await logIn(claims)).statusCode).toBe(401);
});

it('refuses a token signed with another key', async () => {
    const otherIssuer = Object.assign(new OAuth2Issuer(), { url: provider.issuer.url });
    await otherIssuer.keys.generate('RS256', { kid: 'key' });

    expect((await logIn({}, otherIssuer)).statusCode).toBe(401);
});
