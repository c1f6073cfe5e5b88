import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks/useTheme';

/** Leaves room for a field's error text between the field and the keyboard. */
const KEYBOARD_OFFSET = 56;

/** A padded screen that scrolls, and keeps the focused field above the keyboard. */
export function ScrollScreen({ children }: PropsWithChildren): ReactNode {
    const { tw } = useTheme();
    const insets = useSafeAreaInsets();
    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_OFFSET}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[tw`grow gap-5 p-4`, { paddingBottom: insets.bottom + 16 }]}>
            {children}
        </KeyboardAwareScrollView>
    );
}
