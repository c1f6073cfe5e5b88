import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useTheme } from '@/hooks/useTheme';
import {
    type QueuedPost,
    removeQueuedPost,
    updateQueuedPost,
    useUploadProgressStore,
    useUploadQueueStore,
} from '@/stores/uploadQueueStore';
import { ChipButton } from '../ui/Chip';
import { Typography } from '../ui/Typography';

function QueuedPostRow({ post }: { post: QueuedPost }): ReactNode {
    const { tw } = useTheme();
    const { files } = useDeviceServices();
    const isOnline = useIsOnline();
    const percent = useUploadProgressStore((progress) =>
        Math.round((progress[post.clientId] ?? 0) * 100),
    );
    const progressText = isOnline ? 'Uploading…' : "Will post when you're back online";

    const confirmDiscard = useConfirmation({
        title: 'Discard this post?',
        confirmLabel: 'Discard',
        onConfirm: () => removeQueuedPost(files, post),
    });

    return (
        <View
            style={tw`flex-row items-center gap-2 border-b border-border bg-background px-4 py-1.5`}>
            <Image
                source={files.getStoredUri(post.imageFileId)}
                cachePolicy="none"
                style={tw`mr-1 h-10 w-10 rounded-lg`}
            />
            <View style={tw`flex-1 gap-1.5`}>
                <Typography variant="caption" color={post.errorText ? 'danger' : 'text'}>
                    {post.errorText ?? progressText}
                </Typography>
                {post.errorText === null && (
                    <View
                        role="progressbar"
                        aria-valuenow={percent}
                        style={tw`h-1 rounded-full bg-border`}>
                        <View style={[tw`h-1 rounded-full bg-accent`, { width: `${percent}%` }]} />
                    </View>
                )}
            </View>
            {post.errorText !== null && (
                <ChipButton
                    label="Retry"
                    onPress={() => updateQueuedPost(post.clientId, { errorText: null })}
                />
            )}
            <ChipButton label="Discard" onPress={confirmDiscard} />
        </View>
    );
}

export function UploadQueueView({ maxPostCount }: { maxPostCount: number }): ReactNode {
    const { tw } = useTheme();
    const posts = useUploadQueueStore((queue) => queue.posts);
    return (
        <>
            {posts.slice(0, maxPostCount).map((post) => (
                <QueuedPostRow key={post.clientId} post={post} />
            ))}
            {posts.length > maxPostCount && (
                <Typography
                    variant="caption"
                    color="secondaryText"
                    style={tw`bg-background px-4 py-1`}>
                    {posts.length - maxPostCount} more waiting
                </Typography>
            )}
        </>
    );
}
