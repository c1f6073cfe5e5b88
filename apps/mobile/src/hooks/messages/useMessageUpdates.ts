import {
    type Message,
    newMessageFrameSchema,
    readFrameSchema,
} from '@shortroll/contracts/messages';
import { focusManager, useMutation } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { getConversation } from '@/api/messages';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { describeMessage } from '@/lib/formatting';
import { queryClient } from '@/lib/queryClient';
import { receiveMessage } from '@/sync/messageDelivery';
import { useRealtimeFrame, useRefetchOnConnect } from '../useRealtime';
import { useConversations } from './useConversations';

/** Applies incoming frames, and notifies of a message unless its thread is on screen. */
export function useMessageUpdates(): void {
    const { localNotifications } = useDeviceServices();
    const { user } = useSession();
    const pathname = usePathname();
    const { mutate: notifyOfMessage } = useMutation({
        mutationFn: async (message: Message) => {
            const { id, peer } = await getConversation(message.conversationId);
            await localNotifications.showNotification({
                id,
                title: peer.displayName,
                body: describeMessage(message),
                href: `/conversations/${id}`,
            });
        },
    });

    // Keeps the persisted list current even if the Messages tab is never opened.
    useConversations();
    useRefetchOnConnect('conversations');
    useRealtimeFrame(
        readFrameSchema,
        () => void queryClient.invalidateQueries({ queryKey: ['conversations'] }),
    );
    useRealtimeFrame(newMessageFrameSchema, ({ message }) => {
        receiveMessage(message);
        const isOnScreen =
            focusManager.isFocused() && pathname === `/conversations/${message.conversationId}`;
        if (message.senderId !== user.id && !isOnScreen) {
            notifyOfMessage(message);
        }
    });
}
