import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_REPORT_REASON_LENGTH, reportRequestSchema } from '@shortroll/contracts/reports';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { createReport } from '@/api/reports';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TextField } from '@/components/ui/TextField';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useFormDismissal } from '@/hooks/useFormDismissal';

export default function ReportPostScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const { dialogs } = useDeviceServices();
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(reportRequestSchema),
        defaultValues: { reason: '' },
    });
    const { isDirty } = useFormState({ control });
    const report = useMutation({
        mutationFn: (reason: string) => createReport(id, reason),
        onSuccess: () => dialogs.showMessage('Report sent', 'A moderator will take a look.'),
    });

    useFormDismissal({ isDirty, isSaved: report.isSuccess });

    return (
        <ScrollScreen>
            <TextField
                control={control}
                name="reason"
                label="What's wrong with this post?"
                hint="Moderators will see the post and your reason. Its author isn't told who reported it."
                invalidText={`Give a reason of up to ${MAX_REPORT_REASON_LENGTH} characters.`}
                multiline
                autoFocus
            />
            <FormError error={report.error} />
            <Button
                label="Send report"
                isLoading={report.isPending}
                onPress={handleSubmit(({ reason }) => report.mutate(reason))}
            />
        </ScrollScreen>
    );
}
