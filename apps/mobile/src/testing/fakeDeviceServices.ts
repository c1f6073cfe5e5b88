export function createFakeDeviceServices() {
    const secureItems = new Map();
    const deviceState = {
        isOnline: true,
        subscribeToConnectivity(listener) {
            deviceState.onConnectivityChange = listener;
            listener(deviceState.isOnline);
            return () => {};
        },
        subscribeToForeground(listener) {
            deviceState.onForegroundChange = listener;
            listener(true);
            return () => {};
        },
    };
    return {
        deviceState,
        secureStorage: {
            getItem: async (key) => secureItems.get(key) ?? null,
            setItem: async (key, value) => void secureItems.set(key, value),
            removeItem: async (key) => void secureItems.delete(key),
        },
        dialogs: { showMessage: jest.fn(), showOptions: jest.fn() },
        haptics: { playSelection: jest.fn(), playLightImpact: jest.fn() },
        imageCache: { prefetchImage: jest.fn(async () => true), clearImages: jest.fn() },
    };
}
