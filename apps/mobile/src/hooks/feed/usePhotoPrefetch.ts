import { useEffect, useRef, useState } from 'react';
import { getMediaSource } from '@/api/media';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { setPrefetchResult, useFeedViewStore } from '@/stores/feedViewStore';
import type { Feed } from './useFeed';

/** Prefetches photos in list order, one at a time, because Android decodes each at full size. */
export function usePhotoPrefetch({ posts }: Feed): void {
    const { imageCache } = useDeviceServices();
    const { token } = useSession();
    const isPrefetchingRef = useRef(false);
    const [completedCount, setCompletedCount] = useState(0);
    const nextPost = useFeedViewStore((view) => posts.find(({ id }) => !view.photoStatuses[id]));

    useEffect(() => {
        if (!nextPost || isPrefetchingRef.current) {
            return;
        }
        isPrefetchingRef.current = true;
        const source = getMediaSource(token, nextPost.imageKey, 'full');
        void imageCache.prefetchImage(source).then((isCached) => {
            isPrefetchingRef.current = false;
            setPrefetchResult(nextPost.id, isCached);
            setCompletedCount(completedCount + 1);
        });
    }, [imageCache, token, nextPost, completedCount]);
}
