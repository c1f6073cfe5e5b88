import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { queryClient } from '@/lib/queryClient';
import { useErrorDialog } from './useErrorDialog';

/** A change of the relationship to another account. It can affect any cached list. */
export function useUserAction(
    sendAction: (userId: string) => Promise<void>,
    errorTitle: string,
): UseMutationResult<void, unknown, string> {
    return useMutation({
        mutationFn: sendAction,
        onSuccess: () => void queryClient.invalidateQueries(),
        onError: useErrorDialog(errorTitle),
    });
}
