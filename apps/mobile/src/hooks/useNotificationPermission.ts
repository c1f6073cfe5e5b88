import { useEffect } from 'react';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';

/** Asks on the screens where the member can see what notifications are for. */
export function useNotificationPermission(): void {
    const { localNotifications } = useDeviceServices();
    useEffect(() => localNotifications.requestPermission(), [localNotifications]);
}
