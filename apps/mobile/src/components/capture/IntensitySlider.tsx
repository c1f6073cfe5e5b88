import Slider from '@react-native-community/slider';
import { MAX_FILTER_INTENSITY } from '@shortroll/contracts/filters';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Typography } from '../ui/Typography';

type IntensitySliderProps = {
    value: number;
    isDisabled: boolean;
    onChange: (value: number) => void;
};

export function IntensitySlider({ value, isDisabled, onChange }: IntensitySliderProps): ReactNode {
    const { tw, colors } = useTheme();
    return (
        <View style={[tw`flex-row items-center gap-3 px-4`, isDisabled && tw`opacity-40`]}>
            <Typography variant="caption" color="secondaryText">
                Intensity
            </Typography>
            <Slider
                accessibilityLabel="Intensity"
                minimumValue={0}
                maximumValue={MAX_FILTER_INTENSITY}
                step={1}
                value={value}
                onValueChange={onChange}
                disabled={isDisabled}
                tapToSeek
                minimumTrackTintColor={colors.accent}
                maximumTrackTintColor={colors.border}
                thumbTintColor={colors.accent}
                style={tw`h-11 flex-1`}
            />
            <Typography style={tw`min-w-8 text-right`}>{value}</Typography>
        </View>
    );
}
