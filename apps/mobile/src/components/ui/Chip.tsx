import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type ChipProps = { label: string; icon?: IconName; trailingIcon?: IconName };

export function Chip({ label, icon, trailingIcon }: ChipProps): ReactNode {
    const { tw } = useTheme();
    return (
        <View style={tw`flex-row items-center gap-1 rounded-full bg-surface px-3 py-1.5`}>
            {icon && <Icon name={icon} size={14} />}
            <Typography variant="caption">{label}</Typography>
            {trailingIcon && <Icon name={trailingIcon} size={14} />}
        </View>
    );
}

type ChipButtonProps = ChipProps & { accessibilityLabel?: string; onPress: () => void };

export function ChipButton({
    accessibilityLabel,
    onPress,
    ...chipProps
}: ChipButtonProps): ReactNode {
    const { tw } = useTheme();
    return (
        <Touchable
            aria-label={accessibilityLabel ?? chipProps.label}
            onPress={onPress}
            style={tw`justify-center`}>
            <Chip {...chipProps} />
        </Touchable>
    );
}
