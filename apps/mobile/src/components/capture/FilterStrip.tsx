import type { SkImage } from '@shopify/react-native-skia';
import { FILTERS } from '@shortroll/contracts/filters';
import { Image } from 'expo-image';
import { type ReactNode, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { renderFilterThumbnails } from '@/lib/capture/filterRendering';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

const FILTER_OPTIONS = [{ id: null, name: 'Original' }, ...FILTERS];
const FILTER_IDS = FILTER_OPTIONS.map((option) => option.id);

type FilterStripProps = {
    image: SkImage;
    filterId: number | null;
    onSelect: (filterId: number | null) => void;
};

export function FilterStrip({ image, filterId, onSelect }: FilterStripProps): ReactNode {
    const { tw } = useTheme();
    const thumbnailUris = useMemo(() => renderFilterThumbnails(image, FILTER_IDS), [image]);

    return (
        <ScrollView
            horizontal
            role="radiogroup"
            showsHorizontalScrollIndicator={false}
            style={tw`grow-0`}
            contentContainerStyle={tw`gap-1 px-3`}>
            {FILTER_OPTIONS.map(({ id, name }, index) => (
                <Touchable
                    key={name}
                    role="radio"
                    aria-label={name}
                    aria-checked={id === filterId}
                    onPress={() => onSelect(id)}
                    style={tw`items-center gap-1`}>
                    <View
                        style={[
                            tw`rounded-2xl border-2 p-0.5`,
                            id === filterId ? tw`border-accent` : tw`border-background`,
                        ]}>
                        <Image
                            source={thumbnailUris[index]}
                            cachePolicy="none"
                            style={tw`h-18 w-18 rounded-xl`}
                        />
                    </View>
                    <Typography
                        variant="caption"
                        color={id === filterId ? 'accent' : 'secondaryText'}>
                        {name}
                    </Typography>
                </Touchable>
            ))}
        </ScrollView>
    );
}
