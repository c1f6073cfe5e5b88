import type { PostPreview } from '@shortroll/contracts/posts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Chip } from '../ui/Chip';
import { MediaImage } from '../ui/MediaImage';
import { Touchable } from '../ui/Touchable';

type PostThumbnailProps = {
    post: PostPreview & { isHidden?: boolean };
    label: string;
    isRounded?: boolean;
};

/** One cell of a three-column grid. It opens Post detail. */
export function PostThumbnail({ post, label, isRounded = false }: PostThumbnailProps): ReactNode {
    const { tw } = useTheme();
    return (
        <Touchable
            aria-label={label}
            onPress={() => router.push(`/posts/${post.id}`)}
            style={[tw`aspect-square w-1/3`, isRounded ? tw`p-0.5` : tw`p-px`]}>
            <MediaImage
                mediaKey={post.imageKey}
                size="thumbnail"
                thumbhash={post.thumbhash}
                style={[tw`flex-1`, isRounded && tw`rounded-lg`]}
            />
            {post.isHidden && (
                <View style={tw`absolute inset-0 items-center justify-center`}>
                    <Chip icon="eye-off-outline" label="Hidden" />
                </View>
            )}
        </Touchable>
    );
}
