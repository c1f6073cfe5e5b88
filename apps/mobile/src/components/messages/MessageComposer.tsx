import { MAX_MESSAGE_LENGTH } from '@shortroll/contracts/messages';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useErrorDialog } from '@/hooks/useErrorDialog';
import { useRecording } from '@/hooks/useRecording';
import { useTheme } from '@/hooks/useTheme';
import { MAX_PHOTO_SIZE } from '@/lib/imageSize';
import type { Size } from '@/services/types';
import { enqueueMessage } from '@/stores/messageQueueStore';
import { RecordedClip } from '../audio/RecordedClip';
import { RecordingControls } from '../audio/RecordingControls';
import { Composer, SendButton } from '../ui/Composer';
import { IconButton } from '../ui/IconButton';
import { Typography } from '../ui/Typography';

type Attachment = { kind: 'photo'; uri: string; size: Size } | { kind: 'voice'; uri: string };

export function MessageComposer({ conversationId }: { conversationId: string }): ReactNode {
    const { tw } = useTheme();
    const { files, photoLibrary } = useDeviceServices();
    const [text, setText] = useState('');
    const [attachment, setAttachment] = useState<Attachment | null>(null);
    const { isRecording, startRecording, finishRecording } = useRecording((uri) =>
        setAttachment({ kind: 'voice', uri }),
    );

    const photoSelection = useMutation({
        mutationFn: async () => {
            const pickedUri = await photoLibrary.pickPhoto();
            if (pickedUri !== null) {
                const { uri, width, height } = await photoLibrary.convertToJpeg(
                    pickedUri,
                    MAX_PHOTO_SIZE,
                );
                setAttachment({ kind: 'photo', uri, size: { width, height } });
            }
        },
        onError: useErrorDialog("Couldn't open that photo"),
    });
    const attachmentSending = useMutation({
        mutationFn: async ({ uri, ...content }: Attachment) => {
            const fileId = await files.storeBytes(
                await files.readBytes(uri),
                content.kind === 'photo' ? 'jpg' : 'm4a',
            );
            enqueueMessage(conversationId, { ...content, fileId });
            setAttachment(null);
        },
        onError: useErrorDialog("Couldn't send that"),
    });

    useDiscardConfirmation(isRecording || attachment !== null);

    function sendText(): void {
        enqueueMessage(conversationId, { kind: 'text', body: text.trim() });
        setText('');
    }

    if (!isRecording && attachment === null) {
        return (
            <Composer
                placeholder="Message"
                text={text}
                maxLength={MAX_MESSAGE_LENGTH}
                onChangeText={setText}
                onSend={sendText}>
                <IconButton
                    icon="image-outline"
                    label="Choose a photo"
                    onPress={photoSelection.mutate}
                />
                <IconButton
                    icon="mic-outline"
                    label="Record a voice message"
                    onPress={startRecording}
                />
            </Composer>
        );
    }
    return (
        <View style={tw`flex-row items-center gap-2 border-t border-border py-2 pl-4 pr-2`}>
            <View style={tw`flex-1`}>
                {attachment?.kind === 'photo' ? (
                    <Image
                        source={attachment.uri}
                        cachePolicy="none"
                        style={tw`h-20 w-20 rounded-xl`}
                    />
                ) : (
                    <Typography color="secondaryText">Voice message</Typography>
                )}
            </View>
            {isRecording && <RecordingControls onFinish={finishRecording} />}
            {attachment?.kind === 'voice' && (
                <RecordedClip uri={attachment.uri} onDiscard={() => setAttachment(null)} />
            )}
            {attachment?.kind === 'photo' && (
                <IconButton icon="close" label="Remove photo" onPress={() => setAttachment(null)} />
            )}
            {attachment && (
                <SendButton
                    isDisabled={attachmentSending.isPending}
                    onPress={() => attachmentSending.mutate(attachment)}
                />
            )}
        </View>
    );
}
