import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
    launchImageLibraryAsync,
    UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { fitWithin } from '@/lib/imageSize';
import type { PhotoLibrary } from './types';

const JPEG_QUALITY = 0.92;

export const photoLibrary: PhotoLibrary = {
    async pickPhoto() {
        // The system picker needs no permission. These options return the file without re-encoding.
        const { assets } = await launchImageLibraryAsync({
            mediaTypes: 'images',
            quality: 1,
            preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
        });
        return assets?.[0]?.uri ?? null;
    },

    async convertToJpeg(uri, maxSize) {
        const context = ImageManipulator.manipulate(uri);
        const original = await context.renderAsync();
        const resized = await context.resize(fitWithin(original, maxSize)).renderAsync();
        const file = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
        // A decoded 48-megapixel photo holds 190 MB until it is released.
        [context, original, resized].forEach((sharedObject) => sharedObject.release());
        return file;
    },
};
