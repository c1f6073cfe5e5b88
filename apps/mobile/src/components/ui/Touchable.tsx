import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useTheme } from '@/hooks/useTheme';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
    style?: StyleProp<ViewStyle>;
    onPress: () => void;
};

/** The base of every control: a 44-point target with a pressed state and a haptic. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactNode {
    const { tw } = useTheme();
    const { haptics } = useDeviceServices();

    function handlePress(): void {
        haptics.playSelection();
        onPress();
    }

    return (
        <Pressable
            role="button"
            onPress={handlePress}
            style={({ pressed }) => [tw`min-h-11 min-w-11`, style, pressed && tw`opacity-70`]}
            {...pressableProps}
        />
    );
}
