import type { Author } from '@shortroll/contracts/users';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { answerFollowRequest, type FollowRequestAnswer } from '@/api/follows';
import { useErrorDialog } from '@/hooks/useErrorDialog';
import { useTheme } from '@/hooks/useTheme';
import { queryClient } from '@/lib/queryClient';
import { UserRow } from '../profile/UserRow';
import { Button } from '../ui/Button';

export function FollowRequestRow({ user }: { user: Author }): ReactNode {
    const { tw } = useTheme();
    const mutation = useMutation({
        mutationFn: (answer: FollowRequestAnswer) => answerFollowRequest(user.id, answer),
        onError: useErrorDialog("Couldn't answer the request"),
        onSettled: () => {
            void queryClient.invalidateQueries({ queryKey: ['users'] });
            return queryClient.invalidateQueries({ queryKey: ['notifications'] });
        },
    });
    const pendingAnswer = mutation.isPending ? mutation.variables : null;

    return (
        <View style={tw`pb-2`}>
            <UserRow user={user} subtitle={`@${user.handle} wants to follow you`} />
            <View style={tw`flex-row gap-2 pl-18 pr-4`}>
                <Button
                    label="Accept"
                    isLoading={pendingAnswer === 'accept'}
                    onPress={() => mutation.mutate('accept')}
                    style={tw`flex-1`}
                />
                <Button
                    label="Decline"
                    variant="secondary"
                    isLoading={pendingAnswer === 'decline'}
                    onPress={() => mutation.mutate('decline')}
                    style={tw`flex-1`}
                />
            </View>
        </View>
    );
}
