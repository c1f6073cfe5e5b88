import { create } from 'zustand';

/** The components that own the speaker and the microphone. Each has at most one owner. */
export const useAudioStore = create<{ playerId: string | null; recorderId: string | null }>(() => ({
    playerId: null,
    recorderId: null,
}));
