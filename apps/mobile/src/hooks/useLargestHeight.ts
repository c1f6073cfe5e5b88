import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the largest height that the returned `onLayout` callback has received. */
export function useLargestHeight(): [number | undefined, (event: LayoutChangeEvent) => void] {
    const [largestHeight, setLargestHeight] = useState<number>();

    function handleLayout(event: LayoutChangeEvent): void {
        const { height } = event.nativeEvent.layout;
        if (height > (largestHeight ?? 0)) {
            setLargestHeight(height);
        }
    }

    return [largestHeight, handleLayout];
}
