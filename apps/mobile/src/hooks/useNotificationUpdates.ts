import { newNotificationFrameSchema } from '@shortroll/contracts/notifications';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { describeNotification, getTargetRoute } from '@/lib/notificationContent';
import { queryClient } from '@/lib/queryClient';
import { useRealtimeFrame, useRefetchOnConnect } from './useRealtime';

/** Raises a local notification for each `notification.new`, and opens its screen on a press. */
export function useNotificationUpdates(): void {
    const { localNotifications } = useDeviceServices();

    useRefetchOnConnect('notifications');
    useEffect(
        () => localNotifications.subscribeToPresses((href) => router.navigate(href as Href)),
        [localNotifications],
    );

    useRealtimeFrame(newNotificationFrameSchema, ({ notification }) => {
        const { id, actor, post } = notification;
        void queryClient.invalidateQueries({ queryKey: ['notifications'] });
        void queryClient.invalidateQueries({ queryKey: post ? ['posts', post.id] : ['users'] });
        void localNotifications.showNotification({
            id,
            title: actor.displayName,
            body: describeNotification(notification),
            href: getTargetRoute(notification),
        });
    });
}
