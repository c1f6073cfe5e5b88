import {
    type QueryKey,
    useInfiniteQuery,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type PagedQuery<TItem> = UseInfiniteQueryResult<TItem[]>;

/** A query over a keyset-paged route. `data` is the concatenation of the loaded pages' items. */
export function usePagedQuery<TPage extends { nextPageToken: string | null }, TItem>(
    queryKey: QueryKey,
    getPage: (pageToken: string | null) => Promise<TPage>,
    getItems: (page: TPage) => TItem[],
): PagedQuery<TItem> {
    return useInfiniteQuery({
        queryKey,
        queryFn: ({ pageParam }) => getPage(pageParam),
        initialPageParam: null as string | null,
        getNextPageParam: (page) => page.nextPageToken,
        select: ({ pages }) => pages.flatMap(getItems),
    });
}

/** A list's `onEndReached` action. After an error, only Retry loads more. */
export function requestNextPage(query: PagedQuery<unknown>): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) {
        void query.fetchNextPage();
    }
}
