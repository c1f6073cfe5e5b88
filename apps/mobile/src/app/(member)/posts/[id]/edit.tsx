import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CaptionForm } from '@/components/post/CaptionForm';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { usePost } from '@/hooks/usePost';

export default function EditCaptionScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const query = usePost(id);
    return (
        <ScrollScreen>
            <QueryView query={query}>{(post) => <CaptionForm post={post} />}</QueryView>
        </ScrollScreen>
    );
}
