import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';

/** Asks before the back button or gesture closes a screen that has unsaved input. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): void {
    const { dialogs } = useDeviceServices();
    const [isDiscarded, setIsDiscarded] = useState(false);

    usePreventRemove(hasUnsavedInput && !isDiscarded, ({ repeat }) => {
        function discardInput(): void {
            setIsDiscarded(true);
            repeat();
        }
        dialogs.showOptions({
            title: 'Discard your changes?',
            options: [{ label: 'Discard', isDestructive: true, onSelect: discardInput }],
        });
    });
}
