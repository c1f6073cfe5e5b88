import type { Comment } from '@shortroll/contracts/comments';
import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import type { FlatList } from 'react-native';
import { listComments } from '@/api/comments';
import { CommentComposer } from '@/components/post/CommentComposer';
import { CommentRow } from '@/components/post/CommentRow';
import { PostDetailCard } from '@/components/post/PostDetailCard';
import { PostMenuButton } from '@/components/post/PostMenuButton';
import type { ComposerInput } from '@/components/ui/Composer';
import { KeyboardScreen } from '@/components/ui/KeyboardScreen';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { Typography } from '@/components/ui/Typography';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePost } from '@/hooks/usePost';
import { useTheme } from '@/hooks/useTheme';

export default function PostDetailScreen(): ReactNode {
    const { tw } = useTheme();
    const { id } = useLocalSearchParams<{ id: string }>();
    const postQuery = usePost(id);
    const commentsQuery = usePagedQuery(
        ['posts', id, 'comments'],
        (pageToken) => listComments(id, pageToken),
        (page) => page.comments,
    );
    const inputRef = useRef<ComposerInput>(null);
    const listRef = useRef<FlatList<Comment>>(null);
    const isCommentPendingRef = useRef(false);

    function handleCommentSent(): void {
        isCommentPendingRef.current = true;
    }

    function scrollToSentComment(_contentWidth: number, contentHeight: number): void {
        if (isCommentPendingRef.current) {
            isCommentPendingRef.current = false;
            listRef.current?.scrollToOffset({ offset: contentHeight });
        }
    }

    return (
        <QueryView query={postQuery}>
            {(post) => (
                <KeyboardScreen>
                    <Stack.Screen options={{ headerRight: () => <PostMenuButton post={post} /> }} />
                    <PagedList
                        ref={listRef}
                        query={commentsQuery}
                        ListHeaderComponent={
                            <PostDetailCard
                                post={post}
                                query={postQuery}
                                onCommentsPress={() => inputRef.current?.focus()}
                            />
                        }
                        renderItem={(comment) => <CommentRow comment={comment} post={post} />}
                        emptyView={
                            <Typography color="secondaryText" style={tw`p-6 text-center`}>
                                No comments yet.
                            </Typography>
                        }
                        onRefresh={() =>
                            Promise.all([postQuery.refetch(), commentsQuery.refetch()])
                        }
                        onContentSizeChange={scrollToSentComment}
                    />
                    <CommentComposer postId={id} inputRef={inputRef} onSent={handleCommentSent} />
                </KeyboardScreen>
            )}
        </QueryView>
    );
}
