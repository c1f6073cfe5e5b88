import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTheme } from '@/hooks/useTheme';
import { formatQuantity } from '@/lib/formatting';
import { useFeedViewStore } from '@/stores/feedViewStore';
import { refreshFeed } from '@/sync/feedSync';
import { Button } from '../ui/Button';

/** Floats over the list, so its appearance moves nothing. */
export function NewPostsButton(): ReactNode {
    const { tw } = useTheme();
    const newPostCount = useFeedViewStore((view) => view.newPostCount);
    const refresh = useMutation({ mutationFn: refreshFeed });

    return (
        newPostCount > 0 && (
            <Button
                icon="arrow-up"
                label={formatQuantity(newPostCount, 'new post')}
                isLoading={refresh.isPending}
                onPress={refresh.mutate}
                style={tw`absolute top-17 self-center`}
            />
        )
    );
}
