import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DeviceServicesContext } from '@/contexts/DeviceServicesContext';
import { useAppStartup } from '@/hooks/useAppStartup';
import { queryClient } from '@/lib/queryClient';
import type { DeviceServices } from '@/services/types';

type AppRootProps = {
    services: DeviceServices;
    routes: ComponentProps<typeof ExpoRoot>['context'];
};

export function AppRoot({ services, routes }: AppRootProps): ReactNode {
    const isReady = useAppStartup(services);
    return (
        <DeviceServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
                <GestureHandlerRootView>
                    <KeyboardProvider>{isReady && <ExpoRoot context={routes} />}</KeyboardProvider>
                </GestureHandlerRootView>
            </QueryClientProvider>
        </DeviceServicesContext>
    );
}
