import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FilteredPhoto } from '@/components/capture/FilteredPhoto';
import { FilterStrip } from '@/components/capture/FilterStrip';
import { IntensitySlider } from '@/components/capture/IntensitySlider';
import { Button } from '@/components/ui/Button';
import { useTheme } from '@/hooks/useTheme';
import { updateDraft, useDraftStore } from '@/stores/draftStore';

function NextButton(): ReactNode {
    return <Button label="Next" variant="plain" onPress={() => router.push('/compose/extras')} />;
}

export default function FilterScreen(): ReactNode {
    const { tw } = useTheme();
    const { photo, filterId, filterIntensity } = useDraftStore();

    return (
        photo && (
            <SafeAreaView edges={['bottom']} style={tw`flex-1 gap-3 pb-5`}>
                <Stack.Screen options={{ headerRight: () => <NextButton /> }} />
                <FilteredPhoto
                    image={photo.image}
                    filterId={filterId}
                    filterIntensity={filterIntensity}
                />
                <IntensitySlider
                    value={filterIntensity}
                    isDisabled={filterId === null}
                    onChange={(value) => updateDraft({ filterIntensity: value })}
                />
                <FilterStrip
                    image={photo.image}
                    filterId={filterId}
                    onSelect={(selectedId) => updateDraft({ filterId: selectedId })}
                />
            </SafeAreaView>
        )
    );
}
