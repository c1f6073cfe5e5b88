import type { Report, ReportAction } from '@shortroll/contracts/reports';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { resolveReport } from '@/api/reports';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useErrorDialog } from '@/hooks/useErrorDialog';
import { useTheme } from '@/hooks/useTheme';
import { formatRecentTime } from '@/lib/formatting';
import { queryClient } from '@/lib/queryClient';
import { PostAudioButtons } from '../post/PostAudioButtons';
import { PostHeader } from '../post/PostHeader';
import { RetryablePostPhoto } from '../post/PostPhoto';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Typography } from '../ui/Typography';

export function ReportCard({ report }: { report: Report }): ReactNode {
    const { tw } = useTheme();
    const { post } = report;
    const resolution = useMutation({
        mutationFn: (action: ReportAction) => resolveReport(report.id, action),
        onError: useErrorDialog("Couldn't resolve the report"),
        onSettled: () => queryClient.invalidateQueries({ queryKey: ['reports'] }),
    });
    const confirmHiding = useConfirmation({
        title: 'Hide this post?',
        message: 'Only its author will see it.',
        confirmLabel: 'Hide',
        onConfirm: () => resolution.mutate('hide-post'),
    });
    const confirmSuspension = useConfirmation({
        title: `Suspend ${post.author.displayName}?`,
        message: 'Their profile and all of their posts will be hidden.',
        confirmLabel: 'Suspend',
        onConfirm: () => resolution.mutate('suspend-user'),
    });
    const buttonProps = { isDisabled: resolution.isPending, style: tw`grow px-3` };

    return (
        <View style={tw`mb-2 border-b border-border`}>
            <PostHeader post={post} />
            <RetryablePostPhoto post={post} />
            <View style={tw`gap-2 p-4`}>
                {post.caption !== '' && <Typography>{post.caption}</Typography>}
                <View style={tw`flex-row gap-2`}>
                    <PostAudioButtons post={post} />
                </View>
                <RowGroup>
                    <Row
                        icon="flag-outline"
                        label={report.reason}
                        description={formatRecentTime(report.createdAt)}
                    />
                </RowGroup>
                <View style={tw`flex-row flex-wrap gap-2`}>
                    <Button {...buttonProps} label="Hide post" onPress={confirmHiding} />
                    <Button
                        {...buttonProps}
                        label="Suspend user"
                        variant="secondary"
                        onPress={confirmSuspension}
                    />
                    <Button
                        {...buttonProps}
                        label="Dismiss"
                        variant="secondary"
                        onPress={() => resolution.mutate('dismiss')}
                    />
                </View>
            </View>
        </View>
    );
}
