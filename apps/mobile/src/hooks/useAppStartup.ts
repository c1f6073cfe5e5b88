import { focusManager, onlineManager } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { DeviceServices } from '@/services/types';
import { storeSessionChanges, restoreSession } from '@/sync/session';

/** Connects the app's global state to the device. Returns true once the session is restored. */
export function useAppStartup({ deviceState, secureStorage }: DeviceServices): boolean {
    const [isReady, setIsReady] = useState(false);

    useEffect(() => {
        onlineManager.setEventListener(deviceState.subscribeToConnectivity);
        focusManager.setEventListener(deviceState.subscribeToForeground);
    }, [deviceState]);

    useEffect(() => {
        void restoreSession(secureStorage).finally(() => {
            setIsReady(true);
            SplashScreen.hide();
        });
        return storeSessionChanges(secureStorage);
    }, [secureStorage]);

    return isReady;
}
