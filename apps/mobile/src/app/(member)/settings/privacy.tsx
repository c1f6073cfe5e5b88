import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

export default function PrivacyNoticeScreen(): ReactNode {
    return (
        <ScrollScreen>
            <RowGroup>
                <Row
                    icon="eye-off-outline"
                    label="No ads, tracking or face recognition"
                    description="Nothing about you is sold. Crash reports say where the app failed, never who you are or what you shared."
                />
                <Row
                    icon="checkmark-circle-outline"
                    label="What you've seen stays with you"
                    description="Shortroll remembers which posts you've seen so that your feed can end. No other member is told."
                />
                <Row
                    icon="location-outline"
                    label="Location is off unless you add it"
                    description="GPS tags are removed from every photo. If you add a location, people see only the town and the weather."
                />
                <Row
                    icon="chatbubble-outline"
                    label="Messages aren't end-to-end encrypted"
                    description="Moderators can't read them, but the person who runs the server could."
                />
                <Row
                    icon="globe-outline"
                    label="Federation is your choice"
                    description="While it's on, new posts are copied to your followers' servers. When you delete one, those servers are asked to delete it too."
                />
                <Row
                    icon="trash-outline"
                    label="Leave whenever you like"
                    description="Export everything, or delete your account and it's erased from the server within a day."
                />
            </RowGroup>
        </ScrollScreen>
    );
}
