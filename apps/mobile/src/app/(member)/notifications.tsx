import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { listFollowRequests } from '@/api/follows';
import { listNotifications, markNotificationsRead } from '@/api/notifications';
import { ActivityRow } from '@/components/notifications/ActivityRow';
import { FollowRequestRow } from '@/components/notifications/FollowRequestRow';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { StatusView } from '@/components/ui/StatusView';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { queryClient } from '@/lib/queryClient';

/** Listed above all other notifications, so that an old request stays reachable. */
function FollowRequestList(): ReactNode {
    const query = usePagedQuery(
        ['notifications', 'requests'],
        listFollowRequests,
        (page) => page.users,
    );
    return (
        <>
            {query.data?.map((user) => (
                <FollowRequestRow key={user.id} user={user} />
            ))}
            {query.hasNextPage && (
                <Button
                    label="More requests"
                    variant="plain"
                    isLoading={query.isFetchingNextPage}
                    onPress={query.fetchNextPage}
                />
            )}
        </>
    );
}

export default function NotificationsScreen(): ReactNode {
    const isFocused = useIsFocused();
    const query = usePagedQuery(
        ['notifications', 'list'],
        listNotifications,
        (page) => page.notifications,
    );
    // The list is not refetched, so the unread dots stay for this visit.
    const { mutate: markRead } = useMutation({
        mutationFn: markNotificationsRead,
        onSuccess: () =>
            queryClient.invalidateQueries({ queryKey: ['notifications', 'unreadCount'] }),
    });
    const newestId = query.data?.[0]?.id;

    useNotificationPermission();
    useEffect(() => {
        if (isFocused && newestId) {
            markRead(newestId);
        }
    }, [isFocused, markRead, newestId]);

    return (
        <PagedList
            query={query}
            ListHeaderComponent={FollowRequestList}
            renderItem={(notification) =>
                notification.kind === 'request' ? null : <ActivityRow notification={notification} />
            }
            emptyView={
                <StatusView
                    icon="notifications-outline"
                    title="Nothing new"
                    message="Follows, likes and comments appear here."
                />
            }
            onRefresh={() => queryClient.invalidateQueries({ queryKey: ['notifications'] })}
        />
    );
}
