import {
    Accuracy,
    getCurrentPositionAsync,
    requestForegroundPermissionsAsync,
    reverseGeocodeAsync,
} from 'expo-location';
import type { Location } from './types';

export const location: Location = {
    requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,

    async getPosition() {
        const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
        return { lat: coords.latitude, lng: coords.longitude };
    },

    async getPlaceName({ lat, lng }) {
        const [address] = await reverseGeocodeAsync({ latitude: lat, longitude: lng });
        const town = address?.city ?? address?.subregion ?? address?.region;
        return [town, address?.country].filter(Boolean).join(', ') || null;
    },
};
