import type { ReactNode } from 'react';
import { listFollowRequests } from '@/api/follows';
import { FollowRequestRow } from '@/components/notifications/FollowRequestRow';
import { PagedList } from '@/components/ui/PagedList';
import { StatusView } from '@/components/ui/StatusView';
import { usePagedQuery } from '@/hooks/usePagedQuery';

export default function NotificationsScreen(): ReactNode {
    const query = usePagedQuery(
        ['notifications', 'requests'],
        listFollowRequests,
        (page) => page.users,
    );
    return (
        <PagedList
            query={query}
            renderItem={(user) => <FollowRequestRow user={user} />}
            emptyView={
                <StatusView
                    icon="person-add-outline"
                    title="No follow requests"
                    message="People who ask to follow you appear here."
                />
            }
        />
    );
}
