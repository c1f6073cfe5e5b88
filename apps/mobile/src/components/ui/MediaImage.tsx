import type { MediaSize } from '@shortroll/contracts/media';
import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useMemo } from 'react';
import { getMediaSource } from '@/api/media';
import { useSessionStore } from '@/stores/sessionStore';

type MediaImageProps = Omit<ImageProps, 'source'> & {
    mediaKey: string;
    size: MediaSize;
    thumbhash?: string;
};

/** An image from the server, requested with the session token. */
export function MediaImage({
    mediaKey,
    size,
    thumbhash,
    contentFit = 'cover',
    ...imageProps
}: MediaImageProps): ReactNode {
    const token = useSessionStore((state) => state.session?.token);
    const source = useMemo(() => getMediaSource(token, mediaKey, size), [token, mediaKey, size]);
    return (
        <Image
            source={source}
            contentFit={contentFit}
            placeholder={thumbhash ? { thumbhash } : undefined}
            placeholderContentFit={contentFit}
            {...imageProps}
        />
    );
}
