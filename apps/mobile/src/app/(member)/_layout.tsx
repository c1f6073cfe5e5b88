import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { HEADER_OPTIONS } from '@/components/navigation/screenOptions';
import { SessionBoundary } from '@/contexts/SessionContext';
import { useSeenQueueFlush } from '@/hooks/feed/useSeenQueueFlush';
import { useRealtimeConnection } from '@/hooks/useRealtime';

/** Keeps the tabs below a screen that a link opens, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

/** Work that continues on every member screen. */
function BackgroundTasks(): null {
    useRealtimeConnection();
    useSeenQueueFlush();
    return null;
}

export default function MemberLayout(): ReactNode {
    return (
        <SessionBoundary>
            <Stack screenOptions={HEADER_OPTIONS}>
                <Stack.Screen name="(tabs)" options={{ title: 'Shortroll', headerShown: false }} />
                <Stack.Screen name="edit-profile" options={{ title: 'Edit profile' }} />
                <Stack.Screen name="notifications" options={{ title: 'Notifications' }} />
                <Stack.Screen name="posts/[id]/index" options={{ title: 'Photo' }} />
                <Stack.Screen name="settings/index" options={{ title: 'Settings' }} />
                <Stack.Screen name="users/[id]" options={{ title: 'Profile' }} />
            </Stack>
            <BackgroundTasks />
        </SessionBoundary>
    );
}
