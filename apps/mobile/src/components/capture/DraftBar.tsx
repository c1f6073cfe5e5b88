import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useConfirmation } from '@/hooks/useConfirmation';
import { resetDraft } from '@/stores/draftStore';
import { ChipButton } from '../ui/Chip';
import { Row } from '../ui/Row';

/** Shown on the camera step after the member comes back from a later step. */
export function DraftBar(): ReactNode {
    const confirmDiscard = useConfirmation({
        title: 'Discard your draft?',
        confirmLabel: 'Discard',
        onConfirm: resetDraft,
    });

    return (
        <Row icon="image-outline" label="Your draft">
            <ChipButton label="Discard" onPress={confirmDiscard} />
            <ChipButton label="Continue" onPress={() => router.push('/compose/filter')} />
        </Row>
    );
}
