import type { SkImage } from '@shopify/react-native-skia';
import { MAX_FILTER_INTENSITY } from '@shortroll/contracts/filters';
import type { UploadReceipt } from '@shortroll/contracts/media';
import { create } from 'zustand';
import type { FilterSettings } from '@/lib/capture/filterShader';
import type { PhotoMetadata } from '@/lib/capture/photoMetadata';
import type { Coordinates } from '@/services/types';

export type DraftPhoto = PhotoMetadata & {
    /** Upright, resized and unfiltered. */
    image: SkImage;
    /** Null for a library photo. */
    origin: { bytes: Uint8Array; receipt: UploadReceipt } | null;
};

/** The post being composed. It lives outside the steps' screens, so going back loses nothing. */
export type Draft = FilterSettings & {
    photo: DraftPhoto | null;
    caption: string;
    altText: string;
    ambientAudioUri: string | null;
    voiceNoteUri: string | null;
    /** Null while the location switch is off. */
    location: (Coordinates & { placeName: string | null }) | null;
    isLocating: boolean;
};

export const useDraftStore = create<Draft>(() => ({
    photo: null,
    filterId: null,
    filterIntensity: MAX_FILTER_INTENSITY,
    caption: '',
    altText: '',
    ambientAudioUri: null,
    voiceNoteUri: null,
    location: null,
    isLocating: false,
}));

export function updateDraft(fields: Partial<Draft>): void {
    useDraftStore.setState(fields);
}

export function resetDraft(): void {
    useDraftStore.setState(useDraftStore.getInitialState());
}
