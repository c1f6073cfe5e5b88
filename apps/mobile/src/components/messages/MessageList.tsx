import type { Conversation } from '@shortroll/contracts/messages';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { getErrorText } from '@/api/errors';
import { listMessages } from '@/api/messages';
import { useReadReceipts } from '@/hooks/messages/useReadReceipts';
import { requestNextPage, usePagedQuery } from '@/hooks/usePagedQuery';
import { useTheme } from '@/hooks/useTheme';
import { useMessageQueueStore } from '@/stores/messageQueueStore';
import { ChipButton } from '../ui/Chip';
import { QueryView } from '../ui/QueryView';
import { Row } from '../ui/Row';
import { StatusView } from '../ui/StatusView';
import { MessageRow } from './MessageRow';
import { QueuedMessageRow } from './QueuedMessageRow';

export function MessageList({ conversation }: { conversation: Conversation }): ReactNode {
    const { tw } = useTheme();
    const { id, peer } = conversation;
    const query = usePagedQuery(
        ['conversations', id, 'messages'],
        (pageToken) => listMessages(id, pageToken),
        (page) => page.messages,
    );
    const storedMessages = query.data ?? [];
    // A message whose acknowledgement was lost is both stored and still queued.
    const queuedMessages = useMessageQueueStore((queue) => queue.messages)
        .filter((message) => message.conversationId === id)
        .filter((message) => !storedMessages.some(({ clientId }) => clientId === message.clientId));
    const rows = [...queuedMessages.reverse(), ...storedMessages];

    useReadReceipts(conversation, storedMessages);

    if (rows.length === 0) {
        return (
            <QueryView query={query}>
                {() => (
                    <StatusView
                        icon="chatbubbles-outline"
                        title={`Say hello to ${peer.displayName}`}
                        message="Send text, a photo or a voice message."
                    />
                )}
            </QueryView>
        );
    }
    return (
        <>
            {query.error && (
                <Row
                    icon="cloud-offline-outline"
                    label={getErrorText(query.error)}
                    color="secondaryText">
                    <ChipButton
                        label="Retry"
                        onPress={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
                    />
                </Row>
            )}
            <FlatList
                inverted
                data={rows}
                keyExtractor={(row) => ('id' in row ? row.id : row.clientId)}
                renderItem={({ item }) =>
                    'id' in item ? (
                        <MessageRow message={item} />
                    ) : (
                        <QueuedMessageRow message={item} />
                    )
                }
                onEndReached={() => requestNextPage(query)}
                keyboardDismissMode="interactive"
                keyboardShouldPersistTaps="handled"
                style={tw`flex-1`}
            />
        </>
    );
}
