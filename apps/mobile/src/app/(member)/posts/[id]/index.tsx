import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { PostDetailCard } from '@/components/post/PostDetailCard';
import { PostMenuButton } from '@/components/post/PostMenuButton';
import { QueryView } from '@/components/ui/QueryView';
import { usePost } from '@/hooks/usePost';

export default function PostDetailScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const query = usePost(id);
    return (
        <QueryView query={query}>
            {(post) => (
                <ScrollView>
                    <Stack.Screen options={{ headerRight: () => <PostMenuButton post={post} /> }} />
                    <PostDetailCard post={post} query={query} onCommentsPress={query.refetch} />
                </ScrollView>
            )}
        </QueryView>
    );
}
