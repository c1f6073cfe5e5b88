import type { PhotoDetails } from '@shortroll/contracts/posts';

const captureTimeFormat = new Intl.DateTimeFormat('en-US', {
    timeZone: 'UTC',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
});

/** Parses and prints in UTC, so the viewer's time zone and its DST gaps cannot shift the time. */
export function formatCaptureTime(localTime: string): string {
    return captureTimeFormat.format(new Date(`${localTime}Z`));
}

/** Many cameras repeat the make in the model, as in "NIKON CORPORATION" and "NIKON Z 6". */
export function formatCamera({ cameraMake, cameraModel }: PhotoDetails): string {
    const [brand = ''] = (cameraMake ?? '').toLowerCase().split(' ');
    return cameraModel?.toLowerCase().startsWith(brand)
        ? cameraModel
        : [cameraMake, cameraModel].filter(Boolean).join(' ');
}

export function formatWeather({ weatherSummary, temperatureC }: PhotoDetails): string {
    const temperature = temperatureC === null ? null : `${temperatureC} °C`;
    return [weatherSummary, temperature].filter(Boolean).join(', ');
}
