import { useHeaderHeight } from 'expo-router/react-navigation';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks/useTheme';

/** A screen whose last child stays above the keyboard and the home indicator. */
export function KeyboardScreen({ children }: PropsWithChildren): ReactNode {
    const { tw } = useTheme();
    const headerHeight = useHeaderHeight();
    const insets = useSafeAreaInsets();
    // The open keyboard covers the bottom inset, so the offset subtracts it.
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={headerHeight - insets.bottom}
            style={tw`flex-1`}>
            <View style={[tw`flex-1`, { paddingBottom: insets.bottom }]}>{children}</View>
        </KeyboardAvoidingView>
    );
}
