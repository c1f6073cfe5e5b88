import { useDeviceServices } from '@/contexts/DeviceServicesContext';

/** Returns a callback that explains a denied permission and links to the system settings. */
export function usePermissionDialog(title: string, message: string): () => void {
    const { dialogs } = useDeviceServices();
    const options = [{ label: 'Open Settings', onSelect: dialogs.openSystemSettings }];
    return () => dialogs.showOptions({ title, message, options });
}
