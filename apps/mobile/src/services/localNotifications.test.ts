import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { localNotifications } from './localNotifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

it('escapes markup only on Android, where Notifee renders HTML', async () => {
    await localNotifications.showNotification({ id: 'id', title: 'Ada', body: '<b>&', href: '/' });

    const [{ body }] = notifee.displayNotification.mock.lastCall;
    expect(body).toBe(Platform.select({ android: '&lt;b>&amp;', ios: '<b>&' }));
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports the route of a press from %s',
    async (name) => {
        const listener = jest.fn();
        localNotifications.subscribeToPresses(listener);
        const [handleEvent] = notifee[name].mock.lastCall;

        await handleEvent({
            type: EventType.PRESS,
            detail: { notification: { data: { href: '/notifications' } } },
        });

        expect(listener).toHaveBeenCalledWith('/notifications');
    },
);
