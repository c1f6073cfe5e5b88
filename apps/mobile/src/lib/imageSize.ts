import type { Size } from '@/services/types';

export const MAX_PHOTO_SIZE: Size = { width: 1440, height: 1920 };

/** Scales `size` down, never up, until it fits in `maxSize`. */
export function fitWithin(size: Size, maxSize: Size): Size {
    const scale = Math.min(1, maxSize.width / size.width, maxSize.height / size.height);
    return {
        width: Math.max(1, Math.round(size.width * scale)),
        height: Math.max(1, Math.round(size.height * scale)),
    };
}
