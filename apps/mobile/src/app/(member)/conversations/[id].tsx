import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MessageComposer } from '@/components/messages/MessageComposer';
import { MessageList } from '@/components/messages/MessageList';
import { BlockMenuButton } from '@/components/profile/BlockMenuButton';
import { KeyboardScreen } from '@/components/ui/KeyboardScreen';
import { QueryView } from '@/components/ui/QueryView';
import { useConversation } from '@/hooks/messages/useConversations';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

export default function ThreadScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const query = useConversation(id);
    useNotificationPermission();

    return (
        <QueryView query={query}>
            {(conversation) => (
                <KeyboardScreen>
                    <Stack.Screen
                        options={{
                            title: conversation.peer.displayName,
                            headerRight: () => <BlockMenuButton user={conversation.peer} />,
                        }}
                    />
                    <MessageList conversation={conversation} />
                    <MessageComposer key={id} conversationId={id} />
                </KeyboardScreen>
            )}
        </QueryView>
    );
}
