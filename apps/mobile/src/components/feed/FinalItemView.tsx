import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Feed } from '@/hooks/feed/useFeed';
import type { FinalItem } from '@/lib/feed/finalItem';
import { formatQuantity } from '@/lib/formatting';
import { retryFailedPhotos } from '@/stores/feedViewStore';
import { invalidateFeedStatus, refreshFeed } from '@/sync/feedSync';
import { StatusView } from '../ui/StatusView';
import { CaughtUpCard } from './CaughtUpCard';
import { SkeletonCard } from './SkeletonCard';

/** The newer of the cursor and the list's top post. */
function getSeenThrough({ summary, posts }: Feed): string | undefined {
    const timestamps = [summary?.cursor?.lastSeenPostAt, posts[0]?.createdAt];
    return timestamps
        .filter((timestamp) => timestamp !== undefined)
        .sort()
        .at(-1);
}

function getNoFollowsMessage({ summary }: Feed): string {
    return summary?.pendingFollowCount
        ? `${formatQuantity(summary.pendingFollowCount, 'follow request')} waiting for an answer.`
        : 'Their photos appear here in order, and nothing else does.';
}

export function FinalItemView({ item, feed }: { item: FinalItem; feed: Feed }): ReactNode {
    switch (item.type) {
        case 'savedPostsEnd':
            return (
                <StatusView
                    icon="cloud-offline-outline"
                    title="That's all your saved posts"
                    message="There may be more once you're connected again."
                />
            );
        case 'loading':
            return <SkeletonCard />;
        case 'requestFailed':
            return (
                <StatusView
                    icon="alert-circle-outline"
                    title="Couldn't load more"
                    action={{ label: 'Retry', onPress: invalidateFeedStatus }}
                />
            );
        case 'noFollows':
            return (
                <StatusView
                    icon="people-outline"
                    title="Follow people to see their photos"
                    message={getNoFollowsMessage(feed)}
                    action={{
                        label: 'Search for people',
                        onPress: () => router.navigate('/search'),
                    }}
                />
            );
        case 'newPosts':
            return (
                <StatusView
                    icon="arrow-up"
                    title={formatQuantity(item.count, 'new post')}
                    action={{ label: 'Show', onPress: refreshFeed }}
                />
            );
        case 'photosFailed':
            return (
                <StatusView
                    icon="image-outline"
                    title={`${formatQuantity(item.count, 'photo')} didn't load`}
                    action={{ label: 'Retry', onPress: retryFailedPhotos }}
                />
            );
        case 'photosLoading':
            return (
                <StatusView
                    icon="hourglass-outline"
                    title={`Loading ${formatQuantity(item.count, 'photo')}`}
                />
            );
        case 'caughtUp':
            return (
                <CaughtUpCard
                    seenThrough={getSeenThrough(feed)}
                    recentlySeenPosts={feed.summary?.recentlySeenPosts ?? []}
                />
            );
    }
}
