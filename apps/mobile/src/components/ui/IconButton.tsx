import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
    icon: IconName;
    label: string;
    onPress: () => void;
    color?: ColorName;
    size?: number;
    isDisabled?: boolean;
};

export function IconButton({
    icon,
    label,
    onPress,
    color,
    size,
    isDisabled,
}: IconButtonProps): ReactNode {
    const { tw } = useTheme();
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={onPress}
            style={tw`items-center justify-center`}>
            <Icon name={icon} size={size} color={isDisabled ? 'secondaryText' : color} />
        </Touchable>
    );
}
