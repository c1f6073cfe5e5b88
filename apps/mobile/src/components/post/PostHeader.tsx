import type { Post } from '@shortroll/contracts/posts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { formatByline } from '@/lib/formatting';
import { UserRow } from '../profile/UserRow';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

type PostHeaderProps = { post: Post; hasUnseenLabel?: boolean };

export function PostHeader({ post, hasUnseenLabel = false }: PostHeaderProps): ReactNode {
    const { tw } = useTheme();
    return (
        <UserRow
            user={post.author}
            subtitle={formatByline(post.createdAt, post.author)}
            avatarSize={34}>
            <View style={tw`max-w-1/2 items-end gap-1`}>
                {hasUnseenLabel && <Chip label="Not seen yet" />}
                {post.isHidden && <Chip label="Hidden by a moderator" />}
                {post.originVerified && (
                    <View style={tw`flex-row items-center gap-1`}>
                        <Icon name="shield-checkmark" size={15} color="accent" />
                        <Typography variant="caption" color="secondaryText" style={tw`shrink`}>
                            Taken in Shortroll
                        </Typography>
                    </View>
                )}
            </View>
        </UserRow>
    );
}
