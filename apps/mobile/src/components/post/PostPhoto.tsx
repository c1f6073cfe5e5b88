import type { Post } from '@shortroll/contracts/posts';
import { type ReactNode, useState } from 'react';
import { Linking, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { getPhotoLabel } from '@/lib/formatting';
import { Button } from '../ui/Button';
import { ChipButton } from '../ui/Chip';
import { MediaImage } from '../ui/MediaImage';
import { Touchable } from '../ui/Touchable';
import { SensitiveCover } from './SensitiveCover';

const MIN_ASPECT_RATIO = 2 / 3;

type PostPhotoProps = {
    post: Post;
    hasFailed: boolean;
    onPress?: () => void;
    onLoad: () => void;
    onError: () => void;
    onRetry: () => void;
};

/** Has its final height before the photo loads. A photo that does not fit is letterboxed. */
export function PostPhoto({
    post,
    hasFailed,
    onPress,
    onLoad,
    onError,
    onRetry,
}: PostPhotoProps): ReactNode {
    const { tw } = useTheme();
    const { remoteInfo } = post;
    const aspectRatio = Math.max(post.width / post.height, MIN_ASPECT_RATIO);

    return (
        <View style={tw`min-h-22 shrink overflow-hidden bg-surface`}>
            {/* Sets the preferred height. On the container, aspectRatio would shrink the width too. */}
            <View style={[tw`w-full`, { aspectRatio }]} />
            <Touchable
                aria-label={getPhotoLabel(post)}
                disabled={!onPress}
                onPress={() => onPress?.()}
                style={tw`absolute inset-0`}>
                <MediaImage
                    // expo-image requests a failed source again only when it is remounted.
                    key={String(hasFailed)}
                    testID="post-photo"
                    mediaKey={post.imageKey}
                    size="full"
                    thumbhash={post.thumbhash}
                    contentFit="contain"
                    onLoad={onLoad}
                    onError={onError}
                    style={tw`flex-1`}
                />
            </Touchable>
            {remoteInfo && remoteInfo.extraImageCount > 0 && (
                <View style={tw`absolute bottom-1 right-3`}>
                    <ChipButton
                        label={`+${remoteInfo.extraImageCount} more`}
                        trailingIcon="open-outline"
                        onPress={() => Linking.openURL(remoteInfo.originalUrl)}
                    />
                </View>
            )}
            {remoteInfo?.isSensitive && (
                <SensitiveCover contentWarning={remoteInfo.contentWarning} />
            )}
            {hasFailed && (
                <View style={tw`absolute inset-0 items-center justify-center`}>
                    <Button
                        variant="secondary"
                        icon="refresh"
                        label="Reload photo"
                        onPress={onRetry}
                    />
                </View>
            )}
        </View>
    );
}

/** A `PostPhoto` that tracks its own failure, for screens outside the feed. */
export function RetryablePostPhoto(props: Pick<PostPhotoProps, 'post' | 'onPress'>): ReactNode {
    const [hasFailed, setHasFailed] = useState(false);
    return (
        <PostPhoto
            {...props}
            hasFailed={hasFailed}
            onLoad={() => setHasFailed(false)}
            onError={() => setHasFailed(true)}
            onRetry={() => setHasFailed(false)}
        />
    );
}
