import type { ReactNode } from 'react';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { usePermissionDialog } from '@/hooks/usePermissionDialog';
import { type DraftPhoto, updateDraft, useDraftStore } from '@/stores/draftStore';
import { SwitchRow } from '../ui/Row';

export function LocationRow({ photo }: { photo: DraftPhoto }): ReactNode {
    const { location, dialogs } = useDeviceServices();
    const draftLocation = useDraftStore((draft) => draft.location);
    const isLocating = useDraftStore((draft) => draft.isLocating);
    const explainDenial = usePermissionDialog(
        'Location access is off',
        'You can still post this photo. To add its place, allow location access in Settings.',
    );
    // A library photo uses only its own GPS tags: it may have been taken somewhere else.
    const libraryCoordinates = photo.origin ? null : photo.coordinates;
    const isAvailable = photo.origin !== null || libraryCoordinates !== null;

    async function addLocation(): Promise<void> {
        if (!(await location.requestPermission())) {
            explainDenial();
            return;
        }
        const coordinates = libraryCoordinates ?? (await location.getPosition());
        // The geocoder needs a connection. Without a place name the post still gets its weather.
        const placeName = await location.getPlaceName(coordinates).catch(() => null);
        const draft = useDraftStore.getState();
        if (draft.isLocating && draft.photo === photo) {
            updateDraft({ location: { ...coordinates, placeName } });
        }
    }

    function handleChange(includeLocation: boolean): void {
        updateDraft({ location: null, isLocating: includeLocation });
        if (includeLocation) {
            addLocation()
                .catch(() =>
                    dialogs.showMessage(
                        "Couldn't find your location",
                        'You can still post this photo.',
                    ),
                )
                .finally(() => updateDraft({ isLocating: false }));
        }
    }

    function getDescription(): string {
        if (!isAvailable) {
            return 'This photo has no location';
        }
        return isLocating
            ? 'Finding the place…'
            : (draftLocation?.placeName ?? 'Adds the town and the weather');
    }

    return (
        <SwitchRow
            icon="location-outline"
            label="Include location"
            description={getDescription()}
            value={isLocating || draftLocation !== null}
            isDisabled={!isAvailable}
            onChange={handleChange}
        />
    );
}
