import { useDeviceServices } from '@/contexts/DeviceServicesContext';

type Confirmation = {
    title: string;
    message?: string;
    confirmLabel: string;
    onConfirm: () => void;
};

/** Returns a callback that asks before a destructive action. */
export function useConfirmation({
    title,
    message,
    confirmLabel,
    onConfirm,
}: Confirmation): () => void {
    const { dialogs } = useDeviceServices();
    const options = [{ label: confirmLabel, isDestructive: true, onSelect: onConfirm }];
    return () => dialogs.showOptions({ title, message, options });
}
