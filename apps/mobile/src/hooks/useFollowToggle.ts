import type { Profile } from '@shortroll/contracts/users';
import { useMutation } from '@tanstack/react-query';
import { createFollow, deleteFollow } from '@/api/follows';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { queryClient } from '@/lib/queryClient';
import { useErrorDialog } from './useErrorDialog';

type FollowToggle = { followState: Profile['followState']; toggleFollow: () => void };

/** `followState` is optimistic while the request is pending. */
export function useFollowToggle(profile: Profile): FollowToggle {
    const { dialogs } = useDeviceServices();
    const mutation = useMutation({
        mutationFn: async (nextState: Profile['followState']) => {
            await (nextState === null ? deleteFollow(profile.id) : createFollow(profile.id));
        },
        scope: { id: `follow:${profile.id}` },
        onSuccess: () => queryClient.invalidateQueries({ queryKey: ['users'] }),
        onError: useErrorDialog("Couldn't update your follow"),
    });
    const followState = mutation.isPending ? mutation.variables : profile.followState;

    function toggleFollow(): void {
        if (followState === null) {
            mutation.mutate(profile.isPrivate || profile.isRemote ? 'pending' : 'accepted');
        } else if (followState === 'pending') {
            mutation.mutate(null);
        } else {
            dialogs.showOptions({
                title: `Unfollow ${profile.displayName}?`,
                message: 'Their photos will leave your feed.',
                options: [
                    {
                        label: 'Unfollow',
                        isDestructive: true,
                        onSelect: () => mutation.mutate(null),
                    },
                ],
            });
        }
    }

    return { followState, toggleFollow };
}
