import { deviceState } from './deviceState';
import { dialogs } from './dialogs';
import { files } from './files';
import { haptics } from './haptics';
import { imageCache } from './imageCache';
import { photoLibrary } from './photoLibrary';
import { secureStorage } from './secureStorage';
import type { DeviceServices } from './types';

export const nativeDeviceServices: DeviceServices = {
    deviceState,
    dialogs,
    files,
    haptics,
    imageCache,
    photoLibrary,
    secureStorage,
};
