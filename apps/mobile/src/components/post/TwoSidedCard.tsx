import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { FlipInEasyY, LayoutAnimationConfig } from 'react-native-reanimated';

/** Points of movement after which a drag counts as horizontal or as vertical. */
const SWIPE_THRESHOLD = 20;

type TwoSidedCardProps = {
    front: ReactNode;
    back: ReactNode;
    isBackShown: boolean;
    onSwipe: () => void;
};

export function TwoSidedCard({ front, back, isBackShown, onSwipe }: TwoSidedCardProps): ReactNode {
    const swipeGesture = usePanGesture({
        activeOffsetX: [-SWIPE_THRESHOLD, SWIPE_THRESHOLD],
        failOffsetY: [-SWIPE_THRESHOLD, SWIPE_THRESHOLD],
        runOnJS: true,
        onActivate: onSwipe,
    });

    return (
        <GestureDetector gesture={swipeGesture}>
            <View collapsable={false}>
                <LayoutAnimationConfig skipEntering>
                    <Animated.View key={String(isBackShown)} entering={FlipInEasyY}>
                        {isBackShown ? back : front}
                    </Animated.View>
                </LayoutAnimationConfig>
            </View>
        </GestureDetector>
    );
}
