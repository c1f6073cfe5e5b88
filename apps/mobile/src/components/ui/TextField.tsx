import type { ReactNode } from 'react';
import {
    type Control,
    type FieldPathByValue,
    type FieldValues,
    useController,
} from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Typography } from './Typography';

type TextFieldProps<TValues extends FieldValues> = TextInputProps & {
    control: Control<TValues>;
    name: FieldPathByValue<TValues, string>;
    label: string;
    hint?: string;
    /** Shown when the value fails its schema. An error of type `server` has its own message. */
    invalidText: string;
};

export function TextField<TValues extends FieldValues>({
    control,
    name,
    label,
    hint,
    invalidText,
    ...inputProps
}: TextFieldProps<TValues>): ReactNode {
    const { tw, colors } = useTheme();
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });

    return (
        <View style={tw`gap-1.5`}>
            <Typography variant="captionBold" color="secondaryText">
                {label}
            </Typography>
            <TextInput
                ref={ref}
                aria-label={label}
                value={value}
                onChangeText={onChange}
                onBlur={onBlur}
                placeholderTextColor={colors.secondaryText}
                cursorColor={colors.accent}
                textAlignVertical={inputProps.multiline ? 'top' : 'center'}
                style={[
                    tw`min-h-12 rounded-xl border border-border bg-surface px-4 py-3 text-[17px] text-text`,
                    inputProps.multiline && tw`max-h-48 min-h-22`,
                    error && tw`border-danger`,
                ]}
                {...inputProps}
            />
            {error && (
                <Typography role="alert" variant="caption" color="danger">
                    {error.type === 'server' ? error.message : invalidText}
                </Typography>
            )}
            {!error && hint !== undefined && (
                <Typography variant="caption" color="secondaryText">
                    {hint}
                </Typography>
            )}
        </View>
    );
}
