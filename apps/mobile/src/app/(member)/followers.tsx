import type { Author } from '@shortroll/contracts/users';
import type { ReactNode } from 'react';
import { listFollowers, removeFollower } from '@/api/follows';
import { UserRow } from '@/components/profile/UserRow';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { StatusView } from '@/components/ui/StatusView';
import { useConfirmation } from '@/hooks/useConfirmation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useUserAction } from '@/hooks/useUserAction';

function FollowerRow({ user }: { user: Author }): ReactNode {
    const removal = useUserAction(removeFollower, "Couldn't remove this follower");
    const confirmRemoval = useConfirmation({
        title: `Remove ${user.displayName}?`,
        message: "Your photos will leave their feed. They won't be notified.",
        confirmLabel: 'Remove',
        onConfirm: () => removal.mutate(user.id),
    });
    return (
        <UserRow user={user}>
            <Button
                label="Remove"
                variant="secondary"
                isLoading={removal.isPending}
                onPress={confirmRemoval}
            />
        </UserRow>
    );
}

export default function FollowersScreen(): ReactNode {
    const query = usePagedQuery(['users', 'followers'], listFollowers, (page) => page.users);
    return (
        <PagedList
            query={query}
            renderItem={(user) => <FollowerRow user={user} />}
            emptyView={
                <StatusView
                    icon="people-outline"
                    title="No followers yet"
                    message="Tell your friends your handle so they can find you."
                />
            }
        />
    );
}
