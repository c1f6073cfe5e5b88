import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';

jest.mock('expo-auth-session', () => ({
    AuthRequest: jest.fn(),
    exchangeCodeAsync: jest.fn(async () => ({ idToken: 'identity-token' })),
}));

// The adapter reads its client id when it is loaded.
process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'client-id';
process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'client-id';
const { platformSignIn } = jest.requireActual('./platformSignIn');

function signInWithResult(result) {
    AuthRequest.mockImplementation(() => ({
        codeVerifier: 'verifier',
        promptAsync: async () => result,
    }));
    return platformSignIn.google('nonce');
}

it('exchanges the authorization code with its PKCE verifier', async () => {
    const identityToken = await signInWithResult({ type: 'success', params: { code: 'code' } });

    expect(exchangeCodeAsync.mock.lastCall[0]).toMatchObject({
        code: 'code',
        extraParams: { code_verifier: 'verifier' },
    });
    expect(identityToken).toBe('identity-token');
});

it('resolves to null if the member dismisses the browser', async () => {
    expect(await signInWithResult({ type: 'dismiss' })).toBeNull();
});
