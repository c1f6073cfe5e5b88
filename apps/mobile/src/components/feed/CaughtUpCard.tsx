import type { PostPreview } from '@shortroll/contracts/posts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { formatDateTime } from '@/lib/formatting';
import { PostThumbnail } from '../post/PostThumbnail';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

type CaughtUpCardProps = {
    /** Undefined if the feed has never had a post. */
    seenThrough: string | undefined;
    recentlySeenPosts: PostPreview[];
};

export function CaughtUpCard({ seenThrough, recentlySeenPosts }: CaughtUpCardProps): ReactNode {
    const { tw } = useTheme();
    return (
        <View style={tw`m-4 mt-1 grow justify-center gap-5 rounded-3xl bg-surface p-3.5`}>
            <View style={tw`items-center gap-1.5 py-3`}>
                <View style={tw`mb-2 h-16 w-16 items-center justify-center rounded-full bg-accent`}>
                    <Icon name="checkmark" size={36} color="onAccent" />
                </View>
                <Typography role="heading" variant="serifTitle" style={tw`text-center`}>
                    You&apos;re all caught up
                </Typography>
                <Typography color="secondaryText" style={tw`text-center`}>
                    {seenThrough
                        ? `You've seen everything through ${formatDateTime(seenThrough)}`
                        : 'New photos from people you follow will appear here.'}
                </Typography>
            </View>
            {recentlySeenPosts.length > 0 && (
                <View style={tw`gap-1`}>
                    <Typography variant="captionBold" color="secondaryText" style={tw`px-0.5`}>
                        Seen earlier
                    </Typography>
                    <View style={tw`flex-row flex-wrap`}>
                        {recentlySeenPosts.map((post, index) => (
                            <PostThumbnail
                                key={post.id}
                                post={post}
                                label={`Seen earlier, photo ${index + 1}`}
                                isRounded
                            />
                        ))}
                    </View>
                </View>
            )}
        </View>
    );
}
