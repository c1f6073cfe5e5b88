import type { ReactNode } from 'react';
import { useConfirmation } from '@/hooks/useConfirmation';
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
    const confirmDiscard = useConfirmation({
        title: 'Discard this recording?',
        confirmLabel: 'Discard',
        onConfirm: onDiscard,
    });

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
