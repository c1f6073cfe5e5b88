import type { Conversation } from '@shortroll/contracts/messages';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { UserRow } from '@/components/profile/UserRow';
import { PagedList } from '@/components/ui/PagedList';
import { StatusView } from '@/components/ui/StatusView';
import { Typography } from '@/components/ui/Typography';
import { UnreadDot } from '@/components/ui/UnreadDot';
import { useConversations } from '@/hooks/messages/useConversations';
import { describeMessage, formatShortTime } from '@/lib/formatting';

function ThreadRow({ conversation }: { conversation: Conversation }): ReactNode {
    const { id, peer, lastMessage, hasUnread } = conversation;
    if (!lastMessage) {
        return null;
    }
    const senderPrefix = lastMessage.senderId === peer.id ? '' : 'You: ';
    return (
        <UserRow
            user={peer}
            avatarSize={52}
            subtitle={senderPrefix + describeMessage(lastMessage)}
            onPress={() => router.push(`/conversations/${id}`)}>
            <Typography variant="caption" color="secondaryText">
                {formatShortTime(lastMessage.sentAt)}
            </Typography>
            {hasUnread && <UnreadDot />}
        </UserRow>
    );
}

export default function MessagesScreen(): ReactNode {
    const query = useConversations();
    return (
        <PagedList
            query={query}
            renderItem={(conversation) => <ThreadRow conversation={conversation} />}
            emptyView={
                <StatusView
                    icon="chatbubbles-outline"
                    title="No messages yet"
                    message="Open a friend's profile and tap Message."
                    action={{ label: 'Find a friend', onPress: () => router.navigate('/search') }}
                />
            }
        />
    );
}
