import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type PagedQuery, requestNextPage } from '@/hooks/usePagedQuery';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { ErrorView } from './QueryView';
import { LoadingView } from './StatusView';

type PagedListProps<TItem> = Pick<
    FlatListProps<TItem>,
    'ListHeaderComponent' | 'numColumns' | 'onContentSizeChange'
> & {
    ref?: Ref<FlatList<TItem>>;
    query: PagedQuery<TItem>;
    renderItem: (item: TItem) => ReactElement | null;
    emptyView: ReactElement;
    /** Replaces `query.refetch` as the action of pull to refresh. */
    onRefresh?: () => Promise<unknown>;
};

/** A list over a paged query, with its loading, empty and error states and pull to refresh. */
export function PagedList<TItem extends { id: string }>({
    query,
    renderItem,
    emptyView,
    onRefresh,
    ...listProps
}: PagedListProps<TItem>): ReactNode {
    const insets = useSafeAreaInsets();
    const refreshControl = useRefreshControl(onRefresh ?? query.refetch);

    function renderFooter(): ReactElement | undefined {
        if (query.error) {
            const retryRequest = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
            return <ErrorView error={query.error} onRetry={retryRequest} />;
        }
        if (query.data === undefined || query.isFetchingNextPage) {
            return <LoadingView />;
        }
        return query.data.length === 0 ? emptyView : undefined;
    }

    return (
        <FlatList
            data={query.data}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => renderItem(item)}
            onEndReached={() => requestNextPage(query)}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            ListFooterComponent={renderFooter()}
            ListFooterComponentStyle={{ flexGrow: 1 }}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
            {...listProps}
        />
    );
}
