import type { ReportAction, ReportPage } from '@shortroll/contracts/reports';
import { sendRequest } from './client';

export function createReport(postId: string, reason: string): Promise<void> {
    return sendRequest('POST', `/posts/${postId}/reports`, { data: { reason } });
}

export function listReports(pageToken: string | null): Promise<ReportPage> {
    return sendRequest('GET', '/reports', { params: { pageToken } });
}

export function resolveReport(reportId: string, action: ReportAction): Promise<void> {
    return sendRequest('POST', `/reports/${reportId}/${action}`);
}
