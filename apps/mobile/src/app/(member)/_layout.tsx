import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { HEADER_OPTIONS } from '@/components/navigation/screenOptions';
import { SessionBoundary } from '@/contexts/SessionContext';
import { useSeenQueueFlush } from '@/hooks/feed/useSeenQueueFlush';
import { useMessageQueue } from '@/hooks/messages/useMessageQueue';
import { useMessageUpdates } from '@/hooks/messages/useMessageUpdates';
import { useNotificationUpdates } from '@/hooks/useNotificationUpdates';
import { useRealtimeConnection } from '@/hooks/useRealtime';
import { useUploadQueue } from '@/hooks/useUploadQueue';

/** Keeps the tabs below a screen that a link opens, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

/** Work that continues on every member screen. */
function BackgroundTasks(): null {
    useRealtimeConnection();
    useSeenQueueFlush();
    useUploadQueue();
    useMessageQueue();
    useMessageUpdates();
    useNotificationUpdates();
    return null;
}

export default function MemberLayout(): ReactNode {
    return (
        <SessionBoundary>
            <Stack screenOptions={HEADER_OPTIONS}>
                <Stack.Screen name="(tabs)" options={{ title: 'Shortroll', headerShown: false }} />
                <Stack.Screen name="compose/extras" options={{ title: 'New post' }} />
                {/* On iOS, the swipe-back gesture would compete with the intensity slider. */}
                <Stack.Screen
                    name="compose/filter"
                    options={{ title: 'Filter', gestureEnabled: false }}
                />
                <Stack.Screen name="conversations/[id]" options={{ title: 'Messages' }} />
                <Stack.Screen name="edit-profile" options={{ title: 'Edit profile' }} />
                <Stack.Screen name="followers" options={{ title: 'Followers' }} />
                <Stack.Screen name="following" options={{ title: 'Following' }} />
                <Stack.Screen name="notifications" options={{ title: 'Notifications' }} />
                <Stack.Screen name="posts/[id]/edit" options={{ title: 'Edit caption' }} />
                <Stack.Screen name="posts/[id]/index" options={{ title: 'Photo' }} />
                <Stack.Screen name="posts/[id]/report" options={{ title: 'Report post' }} />
                <Stack.Screen name="settings/blocked" options={{ title: 'Blocked accounts' }} />
                <Stack.Screen name="settings/index" options={{ title: 'Settings' }} />
                <Stack.Screen name="settings/privacy" options={{ title: 'Privacy' }} />
                <Stack.Screen name="settings/reports" options={{ title: 'Reports' }} />
                <Stack.Screen name="users/[id]" options={{ title: 'Profile' }} />
            </Stack>
            <BackgroundTasks />
        </SessionBoundary>
    );
}
