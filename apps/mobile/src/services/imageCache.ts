import { Image } from 'expo-image';
import type { ImageCache } from './types';

export const imageCache: ImageCache = {
    prefetchImage: ({ uri, headers }) => Image.prefetch(uri, { headers, cachePolicy: 'disk' }),

    async clearImages() {
        await Image.clearMemoryCache();
        await Image.clearDiskCache();
    },
};
