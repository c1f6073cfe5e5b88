import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useTheme } from '@/hooks/useTheme';
import {
    type QueuedContent,
    type QueuedMessage,
    removeQueuedMessage,
    updateQueuedMessage,
} from '@/stores/messageQueueStore';
import { AudioButton } from '../audio/AudioButton';
import { IconButton } from '../ui/IconButton';
import { Typography } from '../ui/Typography';
import { Bubble, PhotoBubble, TextBubble } from './Bubble';

function QueuedContentView({ content }: { content: QueuedContent }): ReactNode {
    const { tw } = useTheme();
    const { files } = useDeviceServices();
    if (content.kind === 'text') {
        return <TextBubble isOwn body={content.body} />;
    }
    const uri = files.getStoredUri(content.fileId);
    return content.kind === 'photo' ? (
        <PhotoBubble size={content.size}>
            <Image source={uri} cachePolicy="none" contentFit="contain" style={tw`flex-1`} />
        </PhotoBubble>
    ) : (
        <Bubble isOwn>
            <AudioButton label="Voice message" source={{ uri }} />
        </Bubble>
    );
}

export function QueuedMessageRow({ message }: { message: QueuedMessage }): ReactNode {
    const { tw } = useTheme();
    const { files } = useDeviceServices();
    const { clientId, errorText } = message;
    const confirmDiscard = useConfirmation({
        title: 'Discard this message?',
        confirmLabel: 'Discard',
        onConfirm: () => removeQueuedMessage(files, clientId),
    });

    return (
        <View style={tw`items-end gap-0.5 px-4 py-1.5`}>
            <QueuedContentView content={message.content} />
            {errorText === null ? (
                <Typography variant="caption" color="secondaryText" style={tw`px-2`}>
                    Sending…
                </Typography>
            ) : (
                <View style={tw`flex-row items-center`}>
                    <Typography role="alert" variant="caption" color="danger" style={tw`shrink`}>
                        {errorText}
                    </Typography>
                    <IconButton
                        icon="refresh"
                        label="Retry sending"
                        size={20}
                        color="danger"
                        onPress={() => updateQueuedMessage(clientId, { errorText: null })}
                    />
                    <IconButton
                        icon="trash-outline"
                        label="Discard message"
                        size={20}
                        color="secondaryText"
                        onPress={confirmDiscard}
                    />
                </View>
            )}
        </View>
    );
}
