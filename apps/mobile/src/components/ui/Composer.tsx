import { countCodePoints } from '@shortroll/contracts/common';
import type { ComponentRef, PropsWithChildren, ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useTheme } from '@/hooks/useTheme';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

export type ComposerInput = ComponentRef<typeof TextInput>;

type ComposerProps = PropsWithChildren<{
    placeholder: string;
    text: string;
    /** In code points. Longer text stays editable, because truncating a paste would lose some. */
    maxLength: number;
    isSending?: boolean;
    inputRef?: Ref<ComposerInput>;
    onChangeText: (text: string) => void;
    onSend: () => void;
}>;

export function SendButton(props: { isDisabled: boolean; onPress: () => void }): ReactNode {
    return <IconButton icon="arrow-up-circle" label="Send" size={36} color="accent" {...props} />;
}

/** A text input with a send button. The children are leading buttons. */
export function Composer({
    placeholder,
    text,
    maxLength,
    isSending = false,
    inputRef,
    onChangeText,
    onSend,
    children,
}: ComposerProps): ReactNode {
    const { tw, colors } = useTheme();
    const length = countCodePoints(text.trim());

    useDiscardConfirmation(length > 0);

    return (
        <View style={tw`gap-1 border-t border-border p-2`}>
            {length > maxLength && (
                <Typography role="alert" variant="caption" color="danger" style={tw`px-2`}>
                    That&apos;s {length.toLocaleString()} characters. The limit is{' '}
                    {maxLength.toLocaleString()}.
                </Typography>
            )}
            <View style={tw`flex-row items-end`}>
                {children}
                <TextInput
                    ref={inputRef}
                    aria-label={placeholder}
                    placeholder={placeholder}
                    placeholderTextColor={colors.secondaryText}
                    value={text}
                    onChangeText={onChangeText}
                    multiline
                    style={[
                        tw`mx-1.5 max-h-32 min-h-11 min-w-0 flex-1 rounded-3xl bg-surface px-4 py-3 text-[15px] text-text`,
                        text === '' && tw`h-11`,
                    ]}
                />
                <SendButton
                    isDisabled={length === 0 || length > maxLength || isSending}
                    onPress={onSend}
                />
            </View>
        </View>
    );
}
