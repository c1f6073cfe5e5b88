import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { UploadQueueView } from '@/components/capture/UploadQueueView';
import { ConnectionBanner } from '@/components/feed/ConnectionBanner';
import { FeedHeader } from '@/components/feed/FeedHeader';
import { FeedListView } from '@/components/feed/FeedListView';
import { NewPostsButton } from '@/components/feed/NewPostsButton';
import { useCaughtUpFeedback } from '@/hooks/feed/useCaughtUpFeedback';
import { useFeed } from '@/hooks/feed/useFeed';
import { useFeedUpdates } from '@/hooks/feed/useFeedUpdates';
import { useFinalRow } from '@/hooks/feed/useFinalRow';
import { useNextPageLoading } from '@/hooks/feed/useNextPageLoading';
import { usePhotoPrefetch } from '@/hooks/feed/usePhotoPrefetch';
import { useSeenTracking } from '@/hooks/feed/useSeenTracking';
import { useTheme } from '@/hooks/useTheme';

export default function FeedScreen(): ReactNode {
    const { tw } = useTheme();
    const feed = useFeed();
    const finalRow = useFinalRow(feed);

    useFeedUpdates(feed);
    useNextPageLoading(feed);
    usePhotoPrefetch(feed);
    useSeenTracking(feed, finalRow);
    useCaughtUpFeedback(finalRow);

    return (
        <SafeAreaView edges={['top']} style={tw`flex-1`}>
            <FeedHeader feed={feed} />
            <View style={tw`flex-1`}>
                <FeedListView feed={feed} finalRow={finalRow} />
                {/* Floats over the list, so a finished upload moves nothing. */}
                <View style={tw`absolute inset-x-0 top-0`}>
                    <UploadQueueView maxPostCount={1} />
                </View>
                {feed.rows.length > 0 && <NewPostsButton />}
                <ConnectionBanner />
            </View>
        </SafeAreaView>
    );
}
