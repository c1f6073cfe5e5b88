import type { Conversation } from '@shortroll/contracts/messages';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { countUnreadConversations, getConversation, listConversations } from '@/api/messages';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

export function useConversations(): PagedQuery<Conversation> {
    return usePagedQuery(
        ['conversations', 'list'],
        listConversations,
        (page) => page.conversations,
    );
}

/** Starts from the list's copy, which is persisted, so a thread also opens offline. */
export function useConversation(conversationId: string): UseQueryResult<Conversation> {
    const { data: conversations } = useConversations();
    return useQuery({
        queryKey: ['conversations', conversationId],
        queryFn: () => getConversation(conversationId),
        initialData: conversations?.find(({ id }) => id === conversationId),
    });
}

export function useUnreadConversationCount(): number | undefined {
    const { data } = useQuery({
        queryKey: ['conversations', 'unreadCount'],
        queryFn: countUnreadConversations,
    });
    return data?.unreadCount;
}
