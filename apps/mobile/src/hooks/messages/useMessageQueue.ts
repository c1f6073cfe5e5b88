import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useMessageQueueStore } from '@/stores/messageQueueStore';
import { sendQueuedMessage } from '@/sync/messageDelivery';
import { useQueueWorker } from '../useQueueWorker';

/** Sends the queued messages in order. */
export function useMessageQueue(): void {
    const { files } = useDeviceServices();
    const headId = useMessageQueueStore(
        ({ messages }) => messages.find(({ errorText }) => errorText === null)?.clientId,
    );
    useQueueWorker(headId, (clientId, signal) => sendQueuedMessage(files, clientId, signal));
}
