import type { Post } from '@shortroll/contracts/posts';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { deletePost } from '@/api/posts';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useErrorDialog } from '@/hooks/useErrorDialog';
import { queryClient } from '@/lib/queryClient';
import { IconButton } from '../ui/IconButton';

export function PostMenuButton({ post }: { post: Post }): ReactNode {
    const { dialogs } = useDeviceServices();
    const isOwnPost = useSession().user.id === post.author.id;
    const deletion = useMutation({
        mutationFn: () => deletePost(post.id),
        onSuccess: () => {
            void queryClient.invalidateQueries({ queryKey: ['users', post.author.id] });
            router.back();
        },
        onError: useErrorDialog("Couldn't delete the post"),
    });

    const confirmDeletion = useConfirmation({
        title: 'Delete this post?',
        message: "Its likes and comments go with it. This can't be undone.",
        confirmLabel: 'Delete',
        onConfirm: deletion.mutate,
    });

    function openMenu(): void {
        const ownerOptions = [
            { label: 'Edit caption', onSelect: () => router.push(`/posts/${post.id}/edit`) },
            { label: 'Delete post', isDestructive: true, onSelect: confirmDeletion },
        ];
        const viewerOptions = [
            { label: 'Report post', onSelect: () => router.push(`/posts/${post.id}/report`) },
        ];
        dialogs.showOptions({
            title: 'Post options',
            options: isOwnPost ? ownerOptions : viewerOptions,
        });
    }

    return (
        <IconButton
            icon="ellipsis-horizontal"
            label="Post options"
            isDisabled={deletion.isPending}
            onPress={openMenu}
        />
    );
}
