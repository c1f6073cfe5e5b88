import { Alert, type AlertButton, Linking } from 'react-native';
import type { Dialogs } from './types';

export const dialogs: Dialogs = {
    openSystemSettings: () => void Linking.openSettings(),

    showMessage(title, message) {
        Alert.alert(title, message);
    },

    showOptions({ title, message, options }) {
        const buttons = options.map((option): AlertButton => ({
            text: option.label,
            style: option.isDestructive ? 'destructive' : 'default',
            onPress: () => option.onSelect(),
        }));
        Alert.alert(title, message, [{ text: 'Cancel', style: 'cancel' }, ...buttons], {
            cancelable: true,
        });
    },
};
