import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { OpenedPost } from '@/hooks/usePost';
import { useTheme } from '@/hooks/useTheme';
import { ChipButton } from '../ui/Chip';
import { ErrorView } from '../ui/QueryView';
import { LoadingView } from '../ui/StatusView';
import { PhotoDetailsView } from './PhotoDetailsView';
import { PostFooter } from './PostFooter';
import { PostHeader } from './PostHeader';
import { RetryablePostPhoto } from './PostPhoto';
import { TwoSidedCard } from './TwoSidedCard';

type PostDetailCardProps = {
    post: OpenedPost;
    query: UseQueryResult<OpenedPost>;
    onCommentsPress: () => void;
};

export function PostDetailCard({ post, query, onCommentsPress }: PostDetailCardProps): ReactNode {
    const { tw } = useTheme();
    const [areDetailsShown, setAreDetailsShown] = useState(false);

    function toggleDetails(): void {
        setAreDetailsShown((areShown) => !areShown);
    }

    function renderDetails(): ReactNode {
        if (post.details) {
            return <PhotoDetailsView post={post} details={post.details} />;
        }
        return query.error ? (
            <ErrorView error={query.error} onRetry={query.refetch} />
        ) : (
            <LoadingView />
        );
    }

    return (
        <View style={tw`mb-2 border-b border-border`}>
            <PostHeader post={post} />
            <TwoSidedCard
                front={<RetryablePostPhoto post={post} onPress={toggleDetails} />}
                back={renderDetails()}
                isBackShown={areDetailsShown}
                onSwipe={toggleDetails}
            />
            <PostFooter post={post} onCommentsPress={onCommentsPress}>
                <ChipButton
                    icon="sync-outline"
                    label={areDetailsShown ? 'Show photo' : 'Details'}
                    onPress={toggleDetails}
                />
            </PostFooter>
        </View>
    );
}
