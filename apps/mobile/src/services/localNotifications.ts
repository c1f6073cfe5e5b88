import notifee, { AndroidImportance, type Event, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotifications } from './types';

const ANDROID_CHANNEL = { id: 'activity', name: 'Activity', importance: AndroidImportance.DEFAULT };

const pressListeners = new Set<(href: string) => void>();

/** On Android, Notifee renders the title and the body as HTML. */
function escapeText(text: string): string {
    return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function handleEvent({ type, detail }: Event): void {
    const href = detail.notification?.data?.href;
    if (type === EventType.PRESS && typeof href === 'string') {
        pressListeners.forEach((listener) => listener(href));
    }
}

// Notifee requires the background handler to be registered at startup, outside React.
notifee.onBackgroundEvent(async (event) => handleEvent(event));
notifee.onForegroundEvent(handleEvent);

export const localNotifications: LocalNotifications = {
    requestPermission: () => void notifee.requestPermission(),
    clearNotifications: () => notifee.cancelAllNotifications(),

    async showNotification({ id, title, body, href }) {
        const channelId = await notifee.createChannel(ANDROID_CHANNEL);
        await notifee.displayNotification({
            id,
            title: escapeText(title),
            body: escapeText(body),
            data: { href },
            android: { channelId, pressAction: { id: 'default' } },
        });
    },

    subscribeToPresses(listener) {
        pressListeners.add(listener);
        return () => void pressListeners.delete(listener);
    },
};
