import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { resetDraft } from '@/stores/draftStore';
import { ChipButton } from '../ui/Chip';
import { Row } from '../ui/Row';

/** Shown on the camera step after the member comes back from a later step. */
export function DraftBar(): ReactNode {
    const { dialogs } = useDeviceServices();

    function confirmDiscard(): void {
        dialogs.showOptions({
            title: 'Discard your draft?',
            options: [{ label: 'Discard', isDestructive: true, onSelect: resetDraft }],
        });
    }

    return (
        <Row icon="image-outline" label="Your draft">
            <ChipButton label="Discard" onPress={confirmDiscard} />
            <ChipButton label="Continue" onPress={() => router.push('/compose/filter')} />
        </Row>
    );
}
