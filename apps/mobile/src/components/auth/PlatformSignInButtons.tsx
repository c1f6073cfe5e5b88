import type { IdentityProvider } from '@shortroll/contracts/auth';
import { useMutation, useQuery } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { ReactNode } from 'react';
import { listIdentityProviders, logInWithPlatform } from '@/api/auth';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useErrorDialog } from '@/hooks/useErrorDialog';
import { createClientId } from '@/lib/clientId';
import { startSession } from '@/sync/session';
import { Button } from '../ui/Button';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

/** One button per provider that both the server and this device support. */
export function PlatformSignInButtons(): ReactNode {
    const { platformSignIn } = useDeviceServices();
    const { data } = useQuery({ queryKey: ['identityProviders'], queryFn: listIdentityProviders });
    const signIn = useMutation({
        mutationFn: async (provider: IdentityProvider) => {
            const nonce = createClientId();
            const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
            const identityToken = await platformSignIn[provider]?.(nonceHash);
            if (identityToken) {
                await startSession(await logInWithPlatform({ provider, identityToken, nonce }));
            }
        },
        onError: useErrorDialog("Couldn't sign in"),
    });

    return data?.providers
        .filter((provider) => platformSignIn[provider])
        .map((provider) => (
            <Button
                key={provider}
                variant="secondary"
                icon={`logo-${provider}`}
                label={`Continue with ${PROVIDER_NAMES[provider]}`}
                isLoading={signIn.isPending && signIn.variables === provider}
                onPress={() => signIn.mutate(provider)}
            />
        ));
}
