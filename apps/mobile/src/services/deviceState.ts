import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { API_URL } from '@/constants/environment';
import type { DeviceState } from './types';

// The default reachability URL is a Google host.
NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityTest: async (response) => response.ok,
});

export const deviceState: DeviceState = {
    subscribeToConnectivity(listener) {
        // isConnected is null while the state is unknown.
        return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    },

    subscribeToForeground(listener) {
        const subscription = AppState.addEventListener('change', (state) =>
            listener(state === 'active'),
        );
        return () => subscription.remove();
    },
};
