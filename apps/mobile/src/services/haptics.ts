import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import type { Haptics } from './types';

export const haptics: Haptics = {
    playSelection: () => void selectionAsync(),
    playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
};
