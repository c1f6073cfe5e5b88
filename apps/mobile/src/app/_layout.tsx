import type { CurrentUser } from '@shortroll/contracts/users';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { NavigationTheme } from '@/components/navigation/NavigationTheme';
import { HEADER_OPTIONS } from '@/components/navigation/screenOptions';
import { useCurrentUserRefresh } from '@/hooks/useCurrentUser';
import { useSessionStore } from '@/stores/sessionStore';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

type EntryRoute = 'welcome' | 'suspended' | 'profile-setup' | '(member)';

function getEntryRoute(user: CurrentUser | undefined): EntryRoute {
    if (!user) {
        return 'welcome';
    }
    if (user.isSuspended) {
        return 'suspended';
    }
    return user.handle === null ? 'profile-setup' : '(member)';
}

export default function RootLayout(): ReactNode {
    const entryRoute = useSessionStore((state) => getEntryRoute(state.session?.user));
    useCurrentUserRefresh();

    return (
        <NavigationTheme>
            <Stack screenOptions={HEADER_OPTIONS}>
                <Stack.Protected
                    guard={entryRoute === '(member)'}
                    redirectTo={{ name: entryRoute }}>
                    <Stack.Screen name="(member)" options={{ headerShown: false }} />
                </Stack.Protected>
                <Stack.Protected
                    guard={entryRoute === 'profile-setup'}
                    redirectTo={{ name: entryRoute }}>
                    <Stack.Screen name="profile-setup" options={{ title: 'Set up your profile' }} />
                </Stack.Protected>
                <Stack.Protected
                    guard={entryRoute === 'suspended'}
                    redirectTo={{ name: entryRoute }}>
                    <Stack.Screen name="suspended" options={{ title: 'Shortroll' }} />
                </Stack.Protected>
                <Stack.Protected guard={entryRoute !== 'welcome'} redirectTo={{ name: entryRoute }}>
                    <Stack.Screen name="delete-account" options={{ title: 'Delete account' }} />
                </Stack.Protected>
                <Stack.Protected guard={entryRoute === 'welcome'} redirectTo={{ name: entryRoute }}>
                    <Stack.Screen
                        name="welcome"
                        options={{ title: 'Welcome', headerShown: false }}
                    />
                    <Stack.Screen name="sign-in" options={{ title: 'Sign in' }} />
                    <Stack.Screen name="forgot-password" options={{ title: 'Forgot password' }} />
                    <Stack.Screen name="sign-up" options={{ title: 'Create account' }} />
                </Stack.Protected>
            </Stack>
        </NavigationTheme>
    );
}
