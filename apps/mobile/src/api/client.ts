import { type AxiosError, type AxiosRequestConfig, create as createAxios } from 'axios';
import { API_URL } from '@/constants/environment';
import {
    clearSession,
    getAuthHeaders,
    getSessionSignal,
    useSessionStore,
} from '@/stores/sessionStore';
import { getErrorCode } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = createAxios({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

httpClient.interceptors.response.use(undefined, (error: AxiosError) => {
    if (getErrorCode(error) === 'UNAUTHENTICATED' && useSessionStore.getState().session) {
        clearSession();
    }
    throw error;
});

/** Sends an authenticated request, which is aborted if the session ends first. */
export async function sendRequest<TResponse = void>(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    url: string,
    config: AxiosRequestConfig = {},
): Promise<TResponse> {
    const response = await httpClient.request<TResponse>({
        method,
        url,
        // Without a body, axios sends a form content type on the phone, which the API refuses.
        data: method === 'POST' || method === 'PUT' ? {} : undefined,
        headers: getAuthHeaders(useSessionStore.getState().session?.token),
        signal: getSessionSignal(),
        ...config,
    });
    return response.data;
}
