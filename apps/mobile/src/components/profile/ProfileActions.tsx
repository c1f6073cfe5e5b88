import type { Profile } from '@shortroll/contracts/users';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { openConversation } from '@/api/messages';
import { useErrorDialog } from '@/hooks/useErrorDialog';
import { useFollowToggle } from '@/hooks/useFollowToggle';
import { useTheme } from '@/hooks/useTheme';
import { Button } from '../ui/Button';

const FOLLOW_LABELS = { pending: 'Requested', accepted: 'Unfollow' };

/** The buttons on another account's profile. */
export function ProfileActions({ profile }: { profile: Profile }): ReactNode {
    const { tw } = useTheme();
    const { followState, toggleFollow } = useFollowToggle(profile);
    const conversation = useMutation({
        mutationFn: () => openConversation(profile.id),
        onSuccess: ({ id }) => router.push(`/conversations/${id}`),
        onError: useErrorDialog("Couldn't open the conversation"),
    });

    return (
        <>
            <Button
                label={followState ? FOLLOW_LABELS[followState] : 'Follow'}
                variant={followState ? 'secondary' : 'primary'}
                onPress={toggleFollow}
                style={tw`min-w-32`}
            />
            {!profile.isRemote && (
                <Button
                    label="Message"
                    variant="secondary"
                    isLoading={conversation.isPending}
                    onPress={conversation.mutate}
                    style={tw`min-w-32`}
                />
            )}
        </>
    );
}
