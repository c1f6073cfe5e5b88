import type { Conversation, Message } from '@shortroll/contracts/messages';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { reportMessagesRead } from '@/api/messages';
import { useRealtimeStore } from '@/api/realtime';
import { useIsForeground } from '../useDeviceState';

/** Reports the newest unread message while the thread is on screen. `messages` is newest first. */
export function useReadReceipts({ id, peer }: Conversation, messages: Message[]): void {
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();
    const socket = useRealtimeStore((state) => state.socket);
    const unreadId = messages.find(({ senderId, readAt }) => senderId === peer.id && !readAt)?.id;

    useEffect(() => {
        if (isFocused && isForeground && socket && unreadId) {
            reportMessagesRead(id, unreadId);
        }
    }, [id, isFocused, isForeground, socket, unreadId]);
}
