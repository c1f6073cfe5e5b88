import type {
    Credentials,
    PasswordReset,
    PlatformLogin,
    ProviderList,
    Session,
} from '@shortroll/contracts/auth';
import { sendRequest } from './client';

const LOGOUT_TIMEOUT_MS = 3000;

export function signUp(credentials: Credentials): Promise<Session> {
    return sendRequest('POST', '/auth/signup', { data: credentials });
}

export function logIn(credentials: Credentials): Promise<Session> {
    return sendRequest('POST', '/auth/login', { data: credentials });
}

export function listIdentityProviders(): Promise<ProviderList> {
    return sendRequest('GET', '/auth/providers');
}

export function logInWithPlatform(login: PlatformLogin): Promise<Session> {
    return sendRequest('POST', '/auth/platform', { data: login });
}

export function resetPassword(reset: PasswordReset): Promise<Session> {
    return sendRequest('POST', '/auth/password-reset', { data: reset });
}

export function logOut(): Promise<void> {
    return sendRequest('POST', '/auth/logout', { timeout: LOGOUT_TIMEOUT_MS });
}
