import type { ReactNode } from 'react';
import { listReports } from '@/api/reports';
import { ReportCard } from '@/components/settings/ReportCard';
import { PagedList } from '@/components/ui/PagedList';
import { StatusView } from '@/components/ui/StatusView';
import { usePagedQuery } from '@/hooks/usePagedQuery';

export default function ReportsScreen(): ReactNode {
    const query = usePagedQuery(['reports'], listReports, (page) => page.reports);
    return (
        <PagedList
            query={query}
            renderItem={(report) => <ReportCard report={report} />}
            emptyView={
                <StatusView
                    icon="flag-outline"
                    title="No open reports"
                    message="Posts that members report appear here."
                />
            }
        />
    );
}
