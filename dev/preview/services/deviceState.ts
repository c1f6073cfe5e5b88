import type { DeviceState } from '@/services/types';

function subscribeToEvents(eventNames: string[], listener: () => void): () => void {
    eventNames.forEach((name) => window.addEventListener(name, listener));
    return () => eventNames.forEach((name) => window.removeEventListener(name, listener));
}

export const deviceState: DeviceState = {
    subscribeToConnectivity(listener) {
        listener(navigator.onLine);
        return subscribeToEvents(['online', 'offline'], () => listener(navigator.onLine));
    },
    subscribeToForeground: (listener) =>
        subscribeToEvents(['visibilitychange'], () => listener(!document.hidden)),
};
