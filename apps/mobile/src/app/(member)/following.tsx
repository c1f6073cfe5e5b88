import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { listFollowees } from '@/api/follows';
import { UserRow } from '@/components/profile/UserRow';
import { PagedList } from '@/components/ui/PagedList';
import { StatusView } from '@/components/ui/StatusView';
import { usePagedQuery } from '@/hooks/usePagedQuery';

export default function FollowingScreen(): ReactNode {
    const query = usePagedQuery(['users', 'following'], listFollowees, (page) => page.users);
    return (
        <PagedList
            query={query}
            renderItem={(user) => <UserRow user={user} />}
            emptyView={
                <StatusView
                    icon="people-outline"
                    title="You don't follow anyone yet"
                    action={{
                        label: 'Search for people',
                        onPress: () => router.dismissTo('/search'),
                    }}
                />
            }
        />
    );
}
