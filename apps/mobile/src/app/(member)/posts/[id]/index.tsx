import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { FeedCard } from '@/components/feed/FeedCard';
import { QueryView } from '@/components/ui/QueryView';
import { usePost } from '@/hooks/usePost';

export default function PostDetailScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const query = usePost(id);
    return (
        <QueryView query={query}>
            {(post) => (
                <ScrollView>
                    <FeedCard post={post} hasUnseenLabel={false} maxHeight={undefined} />
                </ScrollView>
            )}
        </QueryView>
    );
}
