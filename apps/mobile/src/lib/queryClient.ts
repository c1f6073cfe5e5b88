import { QueryClient } from '@tanstack/react-query';

// networkMode "always" makes an offline request fail at once, so a screen shows its offline state.
export const queryClient = new QueryClient({
    defaultOptions: {
        queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
        mutations: { networkMode: 'always' },
    },
});
