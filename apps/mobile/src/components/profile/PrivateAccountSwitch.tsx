import type { ReactNode } from 'react';
import { SwitchRow } from '../ui/Row';

type PrivateAccountSwitchProps = { value: boolean; onChange: (isPrivate: boolean) => void };

export function PrivateAccountSwitch({ value, onChange }: PrivateAccountSwitchProps): ReactNode {
    return (
        <SwitchRow
            icon="lock-closed-outline"
            label="Private account"
            description={
                value
                    ? 'Only followers you approve see your photos.'
                    : 'Anyone can follow you and see the photos you share from now on.'
            }
            value={value}
            onChange={onChange}
        />
    );
}
