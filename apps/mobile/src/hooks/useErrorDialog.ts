import { getErrorText } from '@/api/errors';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';

/** Returns a mutation `onError` callback that explains the failure under `title`. */
export function useErrorDialog(title: string): (error: unknown) => void {
    const { dialogs } = useDeviceServices();
    return (error) => dialogs.showMessage(title, getErrorText(error));
}
