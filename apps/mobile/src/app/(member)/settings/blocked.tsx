import type { Author } from '@shortroll/contracts/users';
import type { ReactNode } from 'react';
import { deleteBlock, listBlockedUsers } from '@/api/blocks';
import { UserRow } from '@/components/profile/UserRow';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { StatusView } from '@/components/ui/StatusView';
import { useConfirmation } from '@/hooks/useConfirmation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useUserAction } from '@/hooks/useUserAction';

function BlockedUserRow({ user }: { user: Author }): ReactNode {
    const unblock = useUserAction(deleteBlock, "Couldn't unblock this account");
    const confirmUnblock = useConfirmation({
        title: `Unblock ${user.displayName}?`,
        message: "They can find and message you again. You won't follow each other.",
        confirmLabel: 'Unblock',
        onConfirm: () => unblock.mutate(user.id),
    });
    return (
        <UserRow user={user} onPress={confirmUnblock}>
            <Button
                label="Unblock"
                variant="secondary"
                isLoading={unblock.isPending}
                onPress={confirmUnblock}
            />
        </UserRow>
    );
}

export default function BlockListScreen(): ReactNode {
    const query = usePagedQuery(['users', 'blocked'], listBlockedUsers, (page) => page.users);
    return (
        <PagedList
            query={query}
            renderItem={(user) => <BlockedUserRow user={user} />}
            emptyView={
                <StatusView
                    icon="ban-outline"
                    title="No blocked accounts"
                    message="You can block an account from the menu on its profile."
                />
            }
        />
    );
}
