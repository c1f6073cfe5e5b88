import type { ReactNode } from 'react';
import { getErrorText } from '@/api/errors';
import { Typography } from './Typography';

export function FormError({ error }: { error: Error | null }): ReactNode {
    return (
        error && (
            <Typography role="alert" color="danger">
                {getErrorText(error)}
            </Typography>
        )
    );
}
