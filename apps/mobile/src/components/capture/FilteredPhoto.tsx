import { Canvas, createPicture, Picture, type SkImage } from '@shopify/react-native-skia';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { getPhotoSize } from '@/lib/capture/filterRendering';
import { drawFilteredPhoto, type FilterSettings } from '@/lib/capture/filterShader';
import { fitWithin } from '@/lib/imageSize';

type FilteredPhotoProps = FilterSettings & { image: SkImage };

/** A live preview of the filter, centred in the available space. */
export function FilteredPhoto({ image, filterId, filterIntensity }: FilteredPhotoProps): ReactNode {
    const { tw } = useTheme();
    const [bounds, setBounds] = useState({ width: 0, height: 0 });
    const size = fitWithin(getPhotoSize(image), bounds);
    const picture = createPicture(
        (canvas) => drawFilteredPhoto(canvas, image, size, { filterId, filterIntensity }),
        size,
    );

    return (
        <View
            accessible
            role="img"
            aria-label="Your photo"
            onLayout={(event) => setBounds(event.nativeEvent.layout)}
            style={tw`flex-1 items-center justify-center`}>
            <View style={tw`absolute`}>
                <Canvas style={size}>
                    <Picture picture={picture} />
                </Canvas>
            </View>
        </View>
    );
}
