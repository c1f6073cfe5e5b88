import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useUploadQueueStore } from '@/stores/uploadQueueStore';
import { sendQueuedPost } from '@/sync/postUpload';
import { useQueueWorker } from './useQueueWorker';

/** Publishes the queued posts in order. */
export function useUploadQueue(): void {
    const { files } = useDeviceServices();
    const headId = useUploadQueueStore(
        ({ posts }) => posts.find((post) => post.errorText === null)?.clientId,
    );
    useQueueWorker(headId, (clientId, signal) => sendQueuedPost(files, clientId, signal));
}
