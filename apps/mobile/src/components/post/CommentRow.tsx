import type { Comment } from '@shortroll/contracts/comments';
import type { Post } from '@shortroll/contracts/posts';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { deleteComment } from '@/api/comments';
import { useSession } from '@/contexts/SessionContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useErrorDialog } from '@/hooks/useErrorDialog';
import { useTheme } from '@/hooks/useTheme';
import { formatByline } from '@/lib/formatting';
import { queryClient } from '@/lib/queryClient';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

export function CommentRow({ comment, post }: { comment: Comment; post: Post }): ReactNode {
    const { tw } = useTheme();
    const { user } = useSession();
    const { author } = comment;
    const deletion = useMutation({
        mutationFn: () => deleteComment(comment.id),
        onSuccess: () => queryClient.invalidateQueries({ queryKey: ['posts', post.id] }),
        onError: useErrorDialog("Couldn't delete the comment"),
    });
    const confirmDeletion = useConfirmation({
        title: 'Delete this comment?',
        confirmLabel: 'Delete',
        onConfirm: deletion.mutate,
    });

    return (
        <View
            style={[
                tw`flex-row items-start py-1 pl-4 pr-1.5`,
                deletion.isPending && tw`opacity-40`,
            ]}>
            <Touchable
                aria-label={`${author.displayName}'s profile`}
                onPress={() => router.push(`/users/${author.id}`)}
                style={tw`justify-center`}>
                <Avatar avatarKey={author.avatarKey} size={32} />
            </Touchable>
            <View style={tw`flex-1 pb-1 pr-2.5`}>
                <Typography variant="bodyBold">
                    {author.displayName}
                    {'  '}
                    <Typography variant="caption" color="secondaryText" style={tw`font-normal`}>
                        {formatByline(comment.createdAt, author)}
                    </Typography>
                </Typography>
                <Typography selectable>{comment.text}</Typography>
            </View>
            {(user.id === author.id || user.id === post.author.id) && (
                <IconButton
                    icon="trash-outline"
                    label="Delete comment"
                    size={18}
                    color="secondaryText"
                    onPress={confirmDeletion}
                />
            )}
        </View>
    );
}
