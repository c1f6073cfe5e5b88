import { router } from 'expo-router';
import { type BottomTabNavigationOptions, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { HEADER_OPTIONS } from '@/components/navigation/screenOptions';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useSession } from '@/contexts/SessionContext';
import { useUnreadConversationCount } from '@/hooks/messages/useConversations';
import { useTheme } from '@/hooks/useTheme';
import { formatBadge } from '@/lib/formatting';

type TabIconName = 'home' | 'search' | 'camera' | 'chatbubble' | 'person';

function createTabOptions(title: string, icon: TabIconName): BottomTabNavigationOptions {
    return {
        title,
        tabBarAccessibilityLabel: title,
        tabBarIcon: ({ focused }) => (
            <Icon
                name={focused ? icon : `${icon}-outline`}
                size={26}
                color={focused ? 'accent' : 'secondaryText'}
            />
        ),
    };
}

function SettingsButton(): ReactNode {
    return (
        <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => router.push('/settings')}
        />
    );
}

export default function TabLayout(): ReactNode {
    const { tw } = useTheme();
    const { user } = useSession();
    const badge = formatBadge(useUnreadConversationCount());

    return (
        <Tabs
            screenOptions={{
                ...HEADER_OPTIONS,
                headerRightContainerStyle: tw`pr-1.5`,
                tabBarShowLabel: false,
                tabBarIconStyle: tw`flex-1`,
            }}>
            <Tabs.Screen
                name="index"
                options={{ ...createTabOptions('Feed', 'home'), headerShown: false }}
            />
            <Tabs.Screen name="search" options={createTabOptions('Search', 'search')} />
            <Tabs.Screen name="capture" options={createTabOptions('Capture', 'camera')} />
            <Tabs.Screen
                name="messages"
                options={{
                    ...createTabOptions('Messages', 'chatbubble'),
                    tabBarAccessibilityLabel: badge ? `Messages, ${badge} unread` : 'Messages',
                    tabBarBadge: badge,
                    tabBarBadgeStyle: tw`bg-accent text-onAccent`,
                }}
            />
            <Tabs.Screen
                name="profile"
                options={{
                    ...createTabOptions('Profile', 'person'),
                    headerTitle: `@${user.handle}`,
                    headerRight: () => <SettingsButton />,
                }}
            />
        </Tabs>
    );
}
