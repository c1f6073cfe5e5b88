import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

export function SkeletonCard(): ReactNode {
    const { tw } = useTheme();
    return (
        <View accessible role="progressbar" aria-label="Loading posts" style={tw`pb-4`}>
            <View style={tw`flex-row items-center gap-3 px-4 py-3`}>
                <View style={tw`h-8.5 w-8.5 rounded-full bg-surface`} />
                <View style={tw`h-3.5 w-36 rounded-full bg-surface`} />
            </View>
            <View style={tw`h-56 bg-surface`} />
            <View style={tw`mx-4 mt-4 h-3.5 w-56 rounded-full bg-surface`} />
        </View>
    );
}
