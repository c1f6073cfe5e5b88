import axios from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import type { Config } from '../../config.ts';

const DOWNLOAD_TIMEOUT_MS = 10_000;
const MAX_REDIRECTS = 3;

/** Whether a request that another server answered with `status` would fail again. */
export function isPermanentFailure(status: number | undefined = 500): boolean {
    return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}

/** The agents check the resolved address of every connection, so also that of a redirect. */
export async function downloadBytes(
    config: Config,
    url: string,
    maxBytes: number,
): Promise<Buffer> {
    const agentOptions = { allowPrivateIPAddress: config.FEDERATION_ALLOW_PRIVATE_ADDRESSES };
    const response = await axios.get<Buffer>(url, {
        responseType: 'arraybuffer',
        headers: { Accept: '*/*', 'User-Agent': `Shortroll (+${config.PUBLIC_URL})` },
        httpAgent: new RequestFilteringHttpAgent(agentOptions),
        httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
        proxy: false,
        maxContentLength: maxBytes,
        maxRedirects: MAX_REDIRECTS,
        signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    return response.data;
}
