import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { countUnreadNotifications } from '@/api/notifications';
import { useTheme } from '@/hooks/useTheme';
import { formatBadge } from '@/lib/formatting';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

export function NotificationBell(): ReactNode {
    const { tw } = useTheme();
    const { data } = useQuery({
        queryKey: ['notifications', 'unreadCount'],
        queryFn: countUnreadNotifications,
    });
    const badge = formatBadge(data?.unreadCount);

    return (
        <Touchable
            aria-label={badge ? `Notifications, ${badge} unread` : 'Notifications'}
            onPress={() => router.push('/notifications')}
            style={tw`items-center justify-center`}>
            <Icon name="notifications-outline" />
            {badge !== undefined && (
                <View
                    style={tw`absolute right-0 top-0.5 min-w-4.5 items-center rounded-full bg-accent px-1`}>
                    <Typography variant="captionBold" color="onAccent" allowFontScaling={false}>
                        {badge}
                    </Typography>
                </View>
            )}
        </Touchable>
    );
}
