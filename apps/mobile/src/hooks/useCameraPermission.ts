import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';

/** Asks on mount, and checks again on return from the system settings. Undefined while asking. */
export function useCameraPermission(): boolean | undefined {
    const { camera } = useDeviceServices();
    const [isGranted, setIsGranted] = useState<boolean>();

    useEffect(() => {
        void camera.requestPermission().then(setIsGranted);
        return focusManager.subscribe((isForeground) => {
            if (isForeground) {
                setIsGranted(camera.hasPermission());
            }
        });
    }, [camera]);

    return isGranted;
}
