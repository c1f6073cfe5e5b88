import { useNavigation, useScrollToTop } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useFeedViewStore } from '@/stores/feedViewStore';
import { refreshFeed } from '@/sync/feedSync';

type FeedScrolling<TRow> = {
    listRef: RefObject<FlatList<TRow> | null>;
    handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

/** Scrolls to the top after a refresh and on a tab press. A tab press at the top refreshes. */
export function useFeedScrolling<TRow>(): FeedScrolling<TRow> {
    const navigation = useNavigation<BottomTabNavigationProp<Record<string, undefined>>>();
    const refreshCount = useFeedViewStore((view) => view.refreshCount);
    const listRef = useRef<FlatList<TRow>>(null);
    const isAtTopRef = useRef(true);

    useScrollToTop(listRef);

    useEffect(() => {
        if (!isAtTopRef.current) {
            listRef.current?.scrollToOffset({ offset: 0, animated: false });
        }
    }, [refreshCount]);

    useEffect(
        () =>
            navigation.addListener('tabPress', () => {
                if (navigation.isFocused() && isAtTopRef.current) {
                    void refreshFeed();
                }
            }),
        [navigation],
    );

    function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
        isAtTopRef.current = event.nativeEvent.contentOffset.y <= 0;
        if (!isAtTopRef.current && !useFeedViewStore.getState().hasScrolled) {
            useFeedViewStore.setState({ hasScrolled: true });
        }
    }

    return { listRef, handleScroll };
}
