import type { Notification } from '@shortroll/contracts/notifications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { formatByline } from '@/lib/formatting';
import { describeNotification, getTargetRoute } from '@/lib/notificationContent';
import { Avatar } from '../ui/Avatar';
import { MediaImage } from '../ui/MediaImage';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { UnreadDot } from '../ui/UnreadDot';

export function ActivityRow({ notification }: { notification: Notification }): ReactNode {
    const { tw } = useTheme();
    const { actor, post } = notification;
    return (
        <Touchable
            onPress={() => router.push(getTargetRoute(notification))}
            style={tw`flex-row items-center gap-3 px-4 py-2`}>
            <Avatar avatarKey={actor.avatarKey} size={44} />
            <View style={tw`flex-1`}>
                <Typography numberOfLines={3}>
                    <Typography variant="bodyBold">{actor.displayName}</Typography>{' '}
                    {describeNotification(notification)}
                </Typography>
                <Typography variant="caption" color="secondaryText" numberOfLines={1}>
                    {formatByline(notification.createdAt, actor)}
                </Typography>
            </View>
            {!notification.isRead && <UnreadDot />}
            {post && (
                <MediaImage
                    mediaKey={post.imageKey}
                    size="thumbnail"
                    thumbhash={post.thumbhash}
                    style={tw`h-11 w-11 rounded-lg`}
                />
            )}
        </Touchable>
    );
}
