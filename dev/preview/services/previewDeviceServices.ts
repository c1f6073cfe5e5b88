import { photoLibrary } from '@/services/photoLibrary';
import type { DeviceServices, RemoteFile } from '@/services/types';
import { deviceState } from './deviceState';
import { dialogs } from './dialogs';
import { fakeAudio, fakeCamera, fakeLocation } from './fakeSensors';
import { files } from './files';

/** Fills the HTTP cache. expo-image's browser prefetch omits the request headers. */
function prefetchImage({ uri, headers }: RemoteFile): Promise<boolean> {
    return fetch(uri, { headers })
        .then(async (response) => response.ok && (await response.blob()).size > 0)
        .catch(() => false);
}

export const previewDeviceServices: DeviceServices = {
    deviceState,
    dialogs,
    files,
    photoLibrary,
    audio: fakeAudio,
    camera: fakeCamera,
    location: fakeLocation,
    platformSignIn: {},
    localNotifications: {
        requestPermission() {},
        async showNotification() {},
        async clearNotifications() {},
        subscribeToPresses: () => () => {},
    },
    haptics: { playSelection() {}, playLightImpact() {} },
    // The HTTP cache varies on the Authorization header, so it needs no clearing.
    imageCache: { prefetchImage, async clearImages() {} },
    secureStorage: {
        getItem: async (key) => localStorage.getItem(key),
        setItem: async (key, value) => localStorage.setItem(key, value),
        removeItem: async (key) => localStorage.removeItem(key),
    },
};
