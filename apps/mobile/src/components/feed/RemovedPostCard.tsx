import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

export function RemovedPostCard({ height }: { height: number }): ReactNode {
    const { tw } = useTheme();
    return (
        <View style={[tw`px-4 py-2`, { height }]}>
            <View style={tw`flex-1 items-center justify-center gap-2 rounded-3xl bg-surface px-4`}>
                <Icon name="eye-off-outline" color="secondaryText" />
                <Typography color="secondaryText">This post is no longer available</Typography>
            </View>
        </View>
    );
}
