import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import type { Feed } from '@/hooks/feed/useFeed';
import { useErrorDialog } from '@/hooks/useErrorDialog';
import { countRemainingPosts } from '@/lib/feed/seenRules';
import { formatCappedCount, formatQuantity } from '@/lib/formatting';
import { useSeenStore } from '@/stores/seenStore';
import { markAllPostsSeen } from '@/sync/feedSync';
import { ChipButton } from '../ui/Chip';

/** "12 left", with the "Mark all as seen" menu. */
export function RemainingCountButton({ feed }: { feed: Feed }): ReactNode {
    const { dialogs } = useDeviceServices();
    const remainingCount = useSeenStore((state) => countRemainingPosts(feed.postIds, state));
    const { mutate: markAllSeen } = useMutation({
        mutationFn: markAllPostsSeen,
        onError: useErrorDialog("Couldn't mark the posts as seen"),
    });
    const [topPost] = feed.posts;

    function confirmMarkAllSeen(throughCreatedAt: string): void {
        dialogs.showOptions({
            title: 'Mark all as seen?',
            message:
                "These posts will leave your feed. You can still find them on your friends' profiles.",
            options: [
                {
                    label: 'Mark as seen',
                    isDestructive: true,
                    onSelect: () => markAllSeen(throughCreatedAt),
                },
            ],
        });
    }

    function openMenu(throughCreatedAt: string): void {
        dialogs.showOptions({
            title: `${formatQuantity(remainingCount, 'post')} left to see`,
            options: [
                { label: 'Mark all as seen', onSelect: () => confirmMarkAllSeen(throughCreatedAt) },
            ],
        });
    }

    if (!topPost || remainingCount === 0) {
        return null;
    }
    return (
        <ChipButton
            label={`${formatCappedCount(remainingCount)} left`}
            trailingIcon="chevron-down"
            onPress={() => openMenu(topPost.createdAt)}
        />
    );
}
