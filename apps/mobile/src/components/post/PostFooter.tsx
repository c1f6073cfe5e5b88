import type { Post } from '@shortroll/contracts/posts';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useLikeToggle } from '@/hooks/useLikeToggle';
import { useTheme } from '@/hooks/useTheme';
import { formatQuantity } from '@/lib/formatting';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { PostAudioButtons } from './PostAudioButtons';

type PostFooterProps = PropsWithChildren<{
    post: Post;
    maxCaptionLines?: number;
    onCommentsPress: () => void;
}>;

/** The actions and the caption. The children are further actions. */
export function PostFooter({
    post,
    maxCaptionLines,
    onCommentsPress,
    children,
}: PostFooterProps): ReactNode {
    const { tw } = useTheme();
    const toggleLike = useLikeToggle(post);
    // The minimum width stops a changed count from wrapping the row and moving the list.
    const actionStyle = tw`min-w-15 flex-row items-center gap-1.5`;

    return (
        <View style={tw`px-4 pb-3`}>
            <View style={tw`flex-row flex-wrap items-center gap-x-1.5`}>
                <Touchable
                    aria-label={`${post.isLiked ? 'Unlike' : 'Like'}, ${formatQuantity(post.likeCount, 'like')}`}
                    onPress={toggleLike}
                    style={actionStyle}>
                    <Icon
                        name={post.isLiked ? 'heart' : 'heart-outline'}
                        size={26}
                        color={post.isLiked ? 'accent' : 'text'}
                    />
                    <Typography>{post.likeCount}</Typography>
                </Touchable>
                <Touchable
                    aria-label={formatQuantity(post.commentCount, 'comment')}
                    onPress={onCommentsPress}
                    style={[actionStyle, tw`mr-auto`]}>
                    <Icon name="chatbubble-outline" />
                    <Typography>{post.commentCount}</Typography>
                </Touchable>
                <PostAudioButtons post={post} />
                {children}
            </View>
            {post.caption !== '' && (
                <Typography numberOfLines={maxCaptionLines}>{post.caption}</Typography>
            )}
        </View>
    );
}
