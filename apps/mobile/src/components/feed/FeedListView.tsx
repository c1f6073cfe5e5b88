import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { FlatList, type LayoutChangeEvent, View } from 'react-native';
import type { Feed } from '@/hooks/feed/useFeed';
import { useFeedScrolling } from '@/hooks/feed/useFeedScrolling';
import type { FinalRow } from '@/hooks/feed/useFinalRow';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useTheme } from '@/hooks/useTheme';
import type { FeedRow } from '@/lib/feed/feedList';
import { SEEN_VISIBLE_PERCENT } from '@/lib/feed/seenRules';
import { useFeedViewStore } from '@/stores/feedViewStore';
import { refreshFeed } from '@/sync/feedSync';
import { FeedCard } from './FeedCard';
import { FinalItemView } from './FinalItemView';
import { RemovedPostCard } from './RemovedPostCard';
import { SkeletonCard } from './SkeletonCard';

const VIEWABILITY_CONFIG = {
    itemVisiblePercentThreshold: SEEN_VISIBLE_PERCENT,
    minimumViewTime: 0,
};

type ListRow = FeedRow | FinalRow;

function handleViewabilityChange({ viewableItems }: { viewableItems: { key: string }[] }): void {
    useFeedViewStore.setState({ visibleKeys: viewableItems.map(({ key }) => key) });
}

export function FeedListView({ feed, finalRow }: { feed: Feed; finalRow: FinalRow }): ReactNode {
    const { tw } = useTheme();
    const { listRef, handleScroll } = useFeedScrolling<ListRow>();
    const refreshControl = useRefreshControl(refreshFeed);
    const [viewportHeight, setViewportHeight] = useState<number>();
    // At the end of the list, a final item that shrinks would pull the posts above it down.
    const [finalRowHeight, setFinalRowHeight] = useState(0);
    const rows = useMemo(() => [...feed.rows, finalRow], [feed.rows, finalRow]);

    // A hidden screen can report a height of 0.
    function handleViewportLayout({ nativeEvent }: LayoutChangeEvent): void {
        setViewportHeight(nativeEvent.layout.height || viewportHeight);
    }

    function handleFinalRowLayout({ nativeEvent }: LayoutChangeEvent): void {
        setFinalRowHeight(Math.max(Math.round(nativeEvent.layout.height), finalRowHeight));
    }

    function renderRow({ item: row }: { item: ListRow }): ReactElement {
        switch (row.type) {
            case 'post':
                return (
                    <FeedCard
                        post={row.post}
                        hasUnseenLabel={row.hasUnseenLabel}
                        maxHeight={viewportHeight}
                    />
                );
            case 'removed':
                return <RemovedPostCard height={row.height} />;
            case 'final':
                return feed.rows.length === 0 ? (
                    <View style={{ minHeight: viewportHeight }}>
                        <FinalItemView item={row.item} feed={feed} />
                        {row.item.type === 'loading' && <SkeletonCard />}
                    </View>
                ) : (
                    <View style={{ minHeight: finalRowHeight }} onLayout={handleFinalRowLayout}>
                        <FinalItemView item={row.item} feed={feed} />
                    </View>
                );
        }
    }

    return (
        <FlatList
            testID="feed-list"
            ref={listRef}
            data={rows}
            renderItem={renderRow}
            onLayout={handleViewportLayout}
            onScroll={handleScroll}
            onViewableItemsChanged={handleViewabilityChange}
            viewabilityConfig={VIEWABILITY_CONFIG}
            refreshControl={refreshControl}
            initialNumToRender={3}
            windowSize={5}
            style={tw`flex-1`}
        />
    );
}
