import { hash } from 'node:crypto';
import type { IdentityProvider } from '@shortroll/contracts/auth';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import type { Config } from '../../config.ts';

export type Identity = { issuer: string; subject: string };

/** Resolves to null if the token is invalid. */
type IdentityVerifier = (identityToken: string, nonce: string) => Promise<Identity | null>;

/** Has an entry for each provider that the server accepts. */
export type IdentityVerifiers = Map<IdentityProvider, IdentityVerifier>;

type OpenIdProvider = { issuer: string; issuerAlias?: string; jwksUrl: string };

const GOOGLE: OpenIdProvider = {
    issuer: 'https://accounts.google.com',
    issuerAlias: 'accounts.google.com',
    jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

const APPLE: OpenIdProvider = {
    issuer: 'https://appleid.apple.com',
    jwksUrl: 'https://appleid.apple.com/auth/keys',
};

/** Checks the signature, issuer, audience, expiry and nonce. */
export function createOpenIdVerifier(
    { issuer, issuerAlias = issuer, jwksUrl }: OpenIdProvider,
    audience: string[],
): IdentityVerifier {
    const keySet = createRemoteJWKSet(new URL(jwksUrl));
    const options = { issuer: [issuer, issuerAlias], audience, requiredClaims: ['exp'] };
    return async (identityToken, nonce) => {
        try {
            const { payload } = await jwtVerify(identityToken, keySet, options);
            const hasValidNonce = payload.nonce === hash('sha256', nonce);
            return hasValidNonce && payload.sub ? { issuer, subject: payload.sub } : null;
        } catch (error) {
            if (error instanceof errors.JOSEError) {
                return null;
            }
            throw error;
        }
    };
}

export function createIdentityVerifiers(config: Config): IdentityVerifiers {
    const verifiers: IdentityVerifiers = new Map();
    if (config.APPLE_CLIENT_IDS.length > 0) {
        verifiers.set('apple', createOpenIdVerifier(APPLE, config.APPLE_CLIENT_IDS));
    }
    if (config.GOOGLE_CLIENT_IDS.length > 0) {
        verifiers.set('google', createOpenIdVerifier(GOOGLE, config.GOOGLE_CLIENT_IDS));
    }
    return verifiers;
}
