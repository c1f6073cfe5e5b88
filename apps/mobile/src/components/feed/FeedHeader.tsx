import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Feed } from '@/hooks/feed/useFeed';
import { useTheme } from '@/hooks/useTheme';
import { NotificationBell } from '../notifications/NotificationBell';
import { Typography } from '../ui/Typography';
import { RemainingCountButton } from './RemainingCountButton';

export function FeedHeader({ feed }: { feed: Feed }): ReactNode {
    const { tw } = useTheme();
    return (
        <View style={tw`min-h-13 flex-row items-center gap-1 pl-4 pr-1.5`}>
            <Typography role="heading" variant="serifTitle" numberOfLines={1} style={tw`flex-1`}>
                Shortroll
            </Typography>
            <RemainingCountButton feed={feed} />
            <NotificationBell />
        </View>
    );
}
