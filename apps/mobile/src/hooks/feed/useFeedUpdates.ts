import { feedChangedFrameSchema } from '@shortroll/contracts/realtime';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useRealtimeStore } from '@/api/realtime';
import { shouldRefreshOnForeground } from '@/lib/feed/refreshPolicy';
import { selectUnseenPostIds } from '@/lib/feed/seenRules';
import { retryFailedPhotos } from '@/stores/feedViewStore';
import { useSeenStore } from '@/stores/seenStore';
import {
    checkFeedStatus,
    invalidateFeedStatus,
    refreshFeed,
    showCachedPages,
    startFeed,
} from '@/sync/feedSync';
import { useRealtimeFrame } from '../useRealtime';
import type { Feed } from './useFeed';

function handleConnectivityChange(isOnline: boolean): void {
    if (isOnline) {
        retryFailedPhotos();
        invalidateFeedStatus();
    } else {
        showCachedPages();
    }
}

/** Calls `listener` with the time spent in the background. Returns the unsubscriber. */
function subscribeToResume(listener: (backgroundDurationMs: number) => void): () => void {
    let backgroundedAt = Date.now();
    return focusManager.subscribe((isForeground) => {
        if (isForeground) {
            listener(Date.now() - backgroundedAt);
        } else {
            backgroundedAt = Date.now();
        }
    });
}

/** Loads the feed, then refreshes it or checks its status on each event that can outdate it. */
export function useFeedUpdates(feed: Feed): void {
    const navigation = useNavigation();
    const { socket, failureCount } = useRealtimeStore();

    const handleFocus = useEffectEvent(() => {
        if (feed.summary && feed.posts.length === 0) {
            void refreshFeed();
        }
    });

    const handleResume = useEffectEvent((backgroundDurationMs: number) => {
        const unseenPostIds = selectUnseenPostIds(
            feed.postIds,
            useSeenStore.getState().seenPostIds,
        );
        if (shouldRefreshOnForeground(backgroundDurationMs, unseenPostIds.length)) {
            void refreshFeed();
        }
        invalidateFeedStatus();
    });

    useEffect(() => void startFeed(), []);
    useEffect(() => onlineManager.subscribe(handleConnectivityChange), []);
    useEffect(() => subscribeToResume((durationMs) => handleResume(durationMs)), []);
    useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);
    useRealtimeFrame(feedChangedFrameSchema, invalidateFeedStatus);

    // Signals are lost while no socket is open, so check after every connection attempt.
    useEffect(() => {
        if (socket || failureCount > 0) {
            checkFeedStatus();
        }
    }, [socket, failureCount]);
}
