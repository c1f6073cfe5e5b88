import type { ProfileUpdate } from '@shortroll/contracts/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PrivateAccountSwitch } from '@/components/profile/PrivateAccountSwitch';
import { AccountRows } from '@/components/settings/AccountRows';
import { ActionRow, SwitchRow } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { API_URL } from '@/constants/environment';
import { useSession } from '@/contexts/SessionContext';
import { useProfileUpdate } from '@/hooks/useCurrentUser';
import { useErrorDialog } from '@/hooks/useErrorDialog';

export default function SettingsScreen(): ReactNode {
    const { user } = useSession();
    const update = useProfileUpdate();
    const showError = useErrorDialog("Couldn't change that setting");
    // A switch shows its new value while the request is pending.
    const settings = { ...user, ...(update.isPending && update.variables) };

    function saveSetting(setting: ProfileUpdate): void {
        update.mutate(setting, { onError: showError });
    }

    return (
        <ScrollScreen>
            <RowGroup title="Who sees your photos">
                <PrivateAccountSwitch
                    value={settings.isPrivate}
                    onChange={(isPrivate) => saveSetting({ isPrivate })}
                />
                <SwitchRow
                    icon="globe-outline"
                    label="Federation"
                    description={
                        settings.federationEnabled
                            ? `People on other servers find you as ${user.handle}@${new URL(API_URL).host}.`
                            : 'Follow and be followed from Mastodon, Pixelfed and other servers.'
                    }
                    value={settings.federationEnabled}
                    onChange={(federationEnabled) => saveSetting({ federationEnabled })}
                />
                <ActionRow
                    icon="ban-outline"
                    label="Blocked accounts"
                    onPress={() => router.push('/settings/blocked')}
                />
                <ActionRow
                    icon="shield-outline"
                    label="Privacy"
                    onPress={() => router.push('/settings/privacy')}
                />
            </RowGroup>
            {user.role === 'moderator' && (
                <RowGroup title="Moderation">
                    <ActionRow
                        icon="flag-outline"
                        label="Reports"
                        onPress={() => router.push('/settings/reports')}
                    />
                </RowGroup>
            )}
            <AccountRows />
        </ScrollScreen>
    );
}
