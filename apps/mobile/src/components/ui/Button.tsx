import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
    primary: { background: 'accent', foreground: 'onAccent' },
    secondary: { background: 'surface', foreground: 'text' },
    destructive: { background: 'danger', foreground: 'onAccent' },
    plain: { background: 'background', foreground: 'accent' },
} as const;

type ButtonProps = {
    label: string;
    onPress: () => void;
    variant?: keyof typeof VARIANTS;
    icon?: IconName;
    isLoading?: boolean;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
};

export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    isLoading = false,
    isDisabled = false,
    style,
}: ButtonProps): ReactNode {
    const { tw, colors } = useTheme();
    const { background, foreground } = VARIANTS[variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            onPress={onPress}
            style={[
                tw`flex-row items-center justify-center gap-2 rounded-full px-5 py-2`,
                { backgroundColor: colors[background] },
                isDisabled && tw`opacity-40`,
                style,
            ]}>
            {isLoading && <ActivityIndicator color={colors[foreground]} />}
            {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
            <Typography variant="bodyBold" color={foreground} style={tw`shrink text-center`}>
                {label}
            </Typography>
        </Touchable>
    );
}
