import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Closes a form's screen once it is saved, and asks before closing it unsaved. */
export function useFormDismissal({
    isDirty,
    isSaved,
}: {
    isDirty: boolean;
    isSaved: boolean;
}): void {
    useDiscardConfirmation(isDirty && !isSaved);

    useEffect(() => {
        if (isSaved) {
            router.back();
        }
    }, [isSaved]);
}
