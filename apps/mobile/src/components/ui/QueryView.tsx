import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getErrorCode, getErrorText } from '@/api/errors';
import { LoadingView, StatusView } from './StatusView';

type ErrorViewProps = { error: Error; onRetry: () => void };

export function ErrorView({ error, onRetry }: ErrorViewProps): ReactNode {
    if (getErrorCode(error) === 'NOT_FOUND') {
        return (
            <StatusView
                icon="eye-off-outline"
                title="This isn't available"
                message="It may have been deleted or made private."
                action={{ label: 'Go back', onPress: () => router.back() }}
            />
        );
    }
    return (
        <StatusView
            icon="cloud-offline-outline"
            title="Couldn't load this"
            message={getErrorText(error)}
            action={{ label: 'Retry', onPress: onRetry }}
        />
    );
}

type QueryViewProps<TData> = { query: UseQueryResult<TData>; children: (data: TData) => ReactNode };

/** Keeps showing cached data after a failed refetch, unless the resource no longer exists. */
export function QueryView<TData>({ query, children }: QueryViewProps<TData>): ReactNode {
    const { data, error, refetch } = query;
    if (error && (data === undefined || getErrorCode(error) === 'NOT_FOUND')) {
        return <ErrorView error={error} onRetry={refetch} />;
    }
    return data === undefined ? <LoadingView /> : children(data);
}
