import type { CurrentUser, ProfileUpdate } from '@shortroll/contracts/users';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getCurrentUser, updateCurrentUser } from '@/api/users';
import { queryClient } from '@/lib/queryClient';
import { setCurrentUser, useSessionStore } from '@/stores/sessionStore';

/** Refreshes the session's copy of the user on start, foreground and reconnect. */
export function useCurrentUserRefresh(): void {
    const isSignedIn = useSessionStore((state) => state.session !== null);
    const { data: user } = useQuery({
        queryKey: ['me'],
        queryFn: getCurrentUser,
        enabled: isSignedIn,
    });

    useEffect(() => {
        if (user) {
            setCurrentUser(user);
        }
    }, [user]);
}

export function useProfileUpdate(): UseMutationResult<CurrentUser, Error, ProfileUpdate> {
    return useMutation({
        mutationFn: updateCurrentUser,
        onSuccess: (user) => {
            setCurrentUser(user);
            // The name, avatar and federation switch affect most lists.
            void queryClient.invalidateQueries();
        },
    });
}
