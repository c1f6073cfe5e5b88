import { type ReactNode, useState } from 'react';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

/** Covers its parent until it is tapped. */
export function SensitiveCover({ contentWarning }: { contentWarning: string }): ReactNode {
    const { tw } = useTheme();
    const [isRevealed, setIsRevealed] = useState(false);

    return (
        !isRevealed && (
            <Touchable
                onPress={() => setIsRevealed(true)}
                style={tw`absolute inset-0 items-center justify-center gap-1 bg-surface px-8`}>
                <Icon name="eye-off-outline" color="secondaryText" />
                <Typography variant="bodyBold" numberOfLines={3} style={tw`text-center`}>
                    {contentWarning || 'Sensitive photo'}
                </Typography>
                <Typography variant="caption" color="secondaryText">
                    Tap to show
                </Typography>
            </Touchable>
        )
    );
}
