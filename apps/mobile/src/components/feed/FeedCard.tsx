import type { Post } from '@shortroll/contracts/posts';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import {
    retryFailedPhotos,
    setCardHeight,
    setPhotoStatus,
    useFeedViewStore,
} from '@/stores/feedViewStore';
import { PostFooter } from '../post/PostFooter';
import { PostHeader } from '../post/PostHeader';
import { PostPhoto } from '../post/PostPhoto';

type FeedCardProps = {
    post: Post;
    hasUnseenLabel: boolean;
    /** The viewport's height, so that 50% of the card can be visible at any font scale. */
    maxHeight: number | undefined;
};

export const FeedCard = memo(function FeedCard({
    post,
    hasUnseenLabel,
    maxHeight,
}: FeedCardProps): ReactNode {
    const hasPhotoFailed = useFeedViewStore((view) => view.photoStatuses[post.id] === 'failed');

    function openPost(): void {
        router.push(`/posts/${post.id}`);
    }

    return (
        <View
            testID="feed-card"
            style={{ maxHeight }}
            onLayout={(event) => setCardHeight(post.id, event.nativeEvent.layout.height)}>
            <PostHeader post={post} hasUnseenLabel={hasUnseenLabel} />
            <PostPhoto
                post={post}
                hasFailed={hasPhotoFailed}
                onPress={openPost}
                onLoad={() => setPhotoStatus(post.id, 'loaded')}
                onError={() => setPhotoStatus(post.id, 'failed')}
                onRetry={retryFailedPhotos}
            />
            <PostFooter post={post} maxCaptionLines={3} onCommentsPress={openPost} />
        </View>
    );
});
