import type { ReactNode } from 'react';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { IconButton } from '../ui/IconButton';
import { AudioButton } from './AudioButton';

/** The listen and discard buttons of a clip that is not sent yet. */
export function RecordedClip({
    uri,
    onDiscard,
}: {
    uri: string;
    onDiscard: () => void;
}): ReactNode {
    const { dialogs } = useDeviceServices();

    function confirmDiscard(): void {
        dialogs.showOptions({
            title: 'Discard this recording?',
            options: [{ label: 'Discard', isDestructive: true, onSelect: onDiscard }],
        });
    }

    return (
        <>
            <AudioButton label="Clip" source={{ uri }} />
            <IconButton
                icon="trash-outline"
                label="Discard recording"
                size={20}
                onPress={confirmDiscard}
            />
        </>
    );
}
