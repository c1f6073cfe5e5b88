import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useTheme } from '@/hooks/useTheme';
import { useFeedViewStore } from '@/stores/feedViewStore';
import { refreshFeed } from '@/sync/feedSync';
import { ChipButton } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

/** Floats over the list, so a lost connection moves nothing. */
export function ConnectionBanner(): ReactNode {
    const { tw } = useTheme();
    const isOnline = useIsOnline();
    const isServerUnreachable = useFeedViewStore(
        (view) => view.hasRefreshFailed || view.source === 'cache',
    );

    if (isOnline && !isServerUnreachable) {
        return null;
    }
    return (
        <View
            role="alert"
            style={tw`absolute inset-x-3 bottom-3 min-h-11 flex-row items-center gap-2 rounded-2xl bg-text px-3`}>
            <Icon name="cloud-offline-outline" size={18} color="background" />
            <Typography variant="captionBold" color="background" style={tw`flex-1 py-2`}>
                {isOnline ? "Can't reach Shortroll." : 'Offline — showing saved posts.'}
            </Typography>
            {isOnline && <ChipButton label="Retry" onPress={refreshFeed} />}
        </View>
    );
}
