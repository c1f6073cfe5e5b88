import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

export function UnreadDot(): ReactNode {
    const { tw } = useTheme();
    return <View role="img" aria-label="Unread" style={tw`h-2.5 w-2.5 rounded-full bg-accent`} />;
}
