import { audio } from './audio';
import { camera } from './camera';
import { deviceState } from './deviceState';
import { dialogs } from './dialogs';
import { files } from './files';
import { haptics } from './haptics';
import { imageCache } from './imageCache';
import { localNotifications } from './localNotifications';
import { location } from './location';
import { photoLibrary } from './photoLibrary';
import { platformSignIn } from './platformSignIn';
import { secureStorage } from './secureStorage';
import type { DeviceServices } from './types';

export const nativeDeviceServices: DeviceServices = {
    audio,
    camera,
    deviceState,
    dialogs,
    files,
    haptics,
    imageCache,
    localNotifications,
    location,
    photoLibrary,
    platformSignIn,
    secureStorage,
};
