import type { LookupFailure } from '@shortroll/contracts/users';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { searchUsers } from '@/api/users';
import { UserRow } from '../profile/UserRow';
import { QueryView } from '../ui/QueryView';
import { StatusView } from '../ui/StatusView';

type NoResultsProps = { lookupFailure: LookupFailure | undefined; onRetry: () => void };

function NoResults({ lookupFailure, onRetry }: NoResultsProps): ReactNode {
    switch (lookupFailure) {
        case 'federationOff':
            return (
                <StatusView
                    icon="globe-outline"
                    title="Federation is off"
                    message="Turn it on to find people on other servers."
                    action={{ label: 'Go to Settings', onPress: () => router.push('/settings') }}
                />
            );
        case 'unreachable':
            return (
                <StatusView
                    icon="cloud-offline-outline"
                    title="Can't reach that server"
                    message="Check the part after the @, or try again later."
                    action={{ label: 'Retry', onPress: onRetry }}
                />
            );
        case 'notFound':
            return (
                <StatusView
                    icon="search-outline"
                    title="No such account"
                    message="That server doesn't know this name. Check the spelling."
                />
            );
        case undefined:
            return (
                <StatusView
                    icon="search-outline"
                    title="No one found"
                    message="Check the spelling, or ask your friend for their handle."
                />
            );
    }
}

export function SearchResults({ searchText }: { searchText: string }): ReactNode {
    const query = useQuery({
        queryKey: ['search', searchText],
        queryFn: () => searchUsers(searchText),
    });

    return (
        <QueryView query={query}>
            {({ users, lookupFailure }) =>
                users.length === 0 ? (
                    <NoResults lookupFailure={lookupFailure} onRetry={query.refetch} />
                ) : (
                    users.map((user) => <UserRow key={user.id} user={user} />)
                )
            }
        </QueryView>
    );
}
