import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { searchUsers } from '@/api/users';
import { UserRow } from '../profile/UserRow';
import { QueryView } from '../ui/QueryView';
import { StatusView } from '../ui/StatusView';

export function SearchResults({ searchText }: { searchText: string }): ReactNode {
    const query = useQuery({
        queryKey: ['users', 'search', searchText],
        queryFn: () => searchUsers(searchText),
        placeholderData: keepPreviousData,
    });

    return (
        <QueryView query={query}>
            {({ users }) =>
                users.length === 0 ? (
                    <StatusView
                        icon="search-outline"
                        title="No one found"
                        message="Check the spelling, or ask your friend for their handle."
                    />
                ) : (
                    users.map((user) => <UserRow key={user.id} user={user} />)
                )
            }
        </QueryView>
    );
}
