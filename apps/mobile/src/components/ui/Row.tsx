import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, Switch, View } from 'react-native';
import { type ColorName, LIGHT_COLORS } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type RowProps = { icon: IconName; label: string; description?: string; color?: ColorName };

/** A row of a `RowGroup`. The children are its trailing controls. */
export function Row({
    icon,
    label,
    description,
    color,
    children,
}: PropsWithChildren<RowProps>): ReactNode {
    const { tw } = useTheme();
    return (
        <View style={tw`min-h-13 flex-row items-center gap-3 px-4 py-2.5`}>
            <Icon name={icon} size={22} color={color} />
            <View style={tw`flex-1`}>
                <Typography color={color}>{label}</Typography>
                {description !== undefined && (
                    <Typography variant="caption" color="secondaryText">
                        {description}
                    </Typography>
                )}
            </View>
            {children}
        </View>
    );
}

type ActionRowProps = RowProps & { onPress: () => void; isLoading?: boolean };

export function ActionRow({ onPress, isLoading = false, ...rowProps }: ActionRowProps): ReactNode {
    const { colors } = useTheme();
    return (
        <Touchable
            aria-label={rowProps.label}
            aria-busy={isLoading}
            disabled={isLoading}
            onPress={onPress}>
            <Row {...rowProps}>
                {isLoading ? (
                    <ActivityIndicator color={colors.accent} />
                ) : (
                    <Icon name="chevron-forward" size={18} color="secondaryText" />
                )}
            </Row>
        </Touchable>
    );
}

type SwitchRowProps = RowProps & {
    value: boolean;
    onChange: (value: boolean) => void;
    isDisabled?: boolean;
};

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
    const { colors } = useTheme();
    return (
        <Row {...rowProps}>
            <Switch
                aria-label={rowProps.label}
                value={value}
                onValueChange={onChange}
                disabled={isDisabled}
                trackColor={{ true: colors.accent, false: colors.secondaryText }}
                thumbColor={LIGHT_COLORS.background}
            />
        </Row>
    );
}
