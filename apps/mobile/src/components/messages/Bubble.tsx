import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { Size } from '@/services/types';
import { Typography } from '../ui/Typography';

const PHOTO_WIDTH = 230;
const MIN_PHOTO_ASPECT_RATIO = 0.6;

export function Bubble({ isOwn, children }: PropsWithChildren<{ isOwn: boolean }>): ReactNode {
    const { tw } = useTheme();
    return (
        <View style={[tw`max-w-4/5 rounded-3xl px-2`, isOwn ? tw`bg-accent` : tw`bg-surface`]}>
            {children}
        </View>
    );
}

export function TextBubble({ isOwn, body }: { isOwn: boolean; body: string }): ReactNode {
    const { tw } = useTheme();
    return (
        <Bubble isOwn={isOwn}>
            <Typography selectable color={isOwn ? 'onAccent' : 'text'} style={tw`px-2 py-2.5`}>
                {body}
            </Typography>
        </Bubble>
    );
}

export function PhotoBubble({ size, children }: PropsWithChildren<{ size: Size }>): ReactNode {
    const { tw } = useTheme();
    const aspectRatio = Math.max(size.width / size.height, MIN_PHOTO_ASPECT_RATIO);
    return (
        <View
            accessible
            role="img"
            aria-label="Photo"
            style={[
                tw`overflow-hidden rounded-3xl bg-surface`,
                { width: PHOTO_WIDTH, aspectRatio },
            ]}>
            {children}
        </View>
    );
}
