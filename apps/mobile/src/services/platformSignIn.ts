import { signInAsync } from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { discovery as googleDiscovery } from 'expo-auth-session/providers/google';
import { Platform } from 'react-native';
import type { PlatformSignIn } from './types';

const GOOGLE_CLIENT_ID: string | undefined = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
});

/** Google requires a native app's redirect scheme to be its bundle id. */
const GOOGLE_REDIRECT_URI = 'app.shortroll:/oauthredirect';

/** The authorization code flow with PKCE; Google offers no implicit flow to native apps. */
async function requestGoogleToken(clientId: string, nonce: string): Promise<string | null> {
    const client = { clientId, redirectUri: GOOGLE_REDIRECT_URI };
    const request = new AuthRequest({ ...client, scopes: ['openid'], extraParams: { nonce } });
    const result = await request.promptAsync(googleDiscovery);
    if (result.type === 'error') {
        throw new Error('Google authorization failed', { cause: result.error });
    }
    if (result.type !== 'success') {
        return null;
    }
    const extraParams = { code_verifier: request.codeVerifier ?? '' };
    const tokens = await exchangeCodeAsync(
        { ...client, code: result.params.code ?? '', extraParams },
        googleDiscovery,
    );
    return tokens.idToken ?? null;
}

async function requestAppleToken(nonce: string): Promise<string | null> {
    try {
        return (await signInAsync({ nonce })).identityToken;
    } catch (error) {
        if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') {
            return null;
        }
        throw error;
    }
}

export const platformSignIn: PlatformSignIn = {
    apple: Platform.OS === 'ios' ? requestAppleToken : undefined,
    google: GOOGLE_CLIENT_ID ? (nonce) => requestGoogleToken(GOOGLE_CLIENT_ID, nonce) : undefined,
};
