import type { ReactNode } from 'react';
import { ExtrasForm } from '@/components/capture/ExtrasForm';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useDraftStore } from '@/stores/draftStore';

export default function ExtrasScreen(): ReactNode {
    const photo = useDraftStore((draft) => draft.photo);
    return <ScrollScreen>{photo && <ExtrasForm photo={photo} />}</ScrollScreen>;
}
