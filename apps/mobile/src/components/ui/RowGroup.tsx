import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Typography } from './Typography';

/** A rounded group of rows with separators. */
export function RowGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
    const { tw } = useTheme();
    return (
        <View style={tw`gap-1.5`}>
            {title !== undefined && (
                <Typography role="heading" variant="captionBold" color="secondaryText">
                    {title}
                </Typography>
            )}
            <View style={tw`rounded-2xl bg-surface`}>
                {Children.toArray(children).map((row, index) => (
                    <View key={index} style={index > 0 && tw`border-t border-border`}>
                        {row}
                    </View>
                ))}
            </View>
        </View>
    );
}
