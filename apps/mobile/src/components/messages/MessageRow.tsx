import type { Message } from '@shortroll/contracts/messages';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSession } from '@/contexts/SessionContext';
import { useTheme } from '@/hooks/useTheme';
import { formatDateTime } from '@/lib/formatting';
import { MediaAudioButton } from '../audio/AudioButton';
import { MediaImage } from '../ui/MediaImage';
import { Typography } from '../ui/Typography';
import { Bubble, PhotoBubble, TextBubble } from './Bubble';

function MessageContent({ message, isOwn }: { message: Message; isOwn: boolean }): ReactNode {
    const { tw } = useTheme();
    const { body, mediaKey, image } = message;
    if (mediaKey === null) {
        return <TextBubble isOwn={isOwn} body={body ?? ''} />;
    }
    return image ? (
        <PhotoBubble size={image}>
            <MediaImage
                mediaKey={mediaKey}
                size="full"
                thumbhash={image.thumbhash}
                contentFit="contain"
                style={tw`flex-1`}
            />
        </PhotoBubble>
    ) : (
        <Bubble isOwn={isOwn}>
            <MediaAudioButton label="Voice message" mediaKey={mediaKey} />
        </Bubble>
    );
}

export function MessageRow({ message }: { message: Message }): ReactNode {
    const { tw } = useTheme();
    const isOwn = useSession().user.id === message.senderId;
    return (
        <View style={[tw`gap-0.5 px-4 py-1.5`, isOwn ? tw`items-end` : tw`items-start`]}>
            <MessageContent message={message} isOwn={isOwn} />
            <Typography variant="caption" color="secondaryText" style={tw`px-2`}>
                {formatDateTime(message.sentAt)}
                {isOwn && ` · ${message.readAt ? 'Read' : 'Sent'}`}
            </Typography>
        </View>
    );
}
