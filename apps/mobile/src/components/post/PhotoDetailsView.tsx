import { findFilter } from '@shortroll/contracts/filters';
import type { PhotoDetails, Post } from '@shortroll/contracts/posts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { formatCamera, formatCaptureTime, formatWeather } from '@/lib/capture/detailFormatting';
import { Icon, type IconName } from '../ui/Icon';
import { Typography } from '../ui/Typography';

function DetailRow({
    icon,
    label,
    value,
}: {
    icon: IconName;
    label: string;
    value: string | null;
}): ReactNode {
    const { tw } = useTheme();
    return (
        <View
            accessible
            aria-label={`${label}: ${value || 'unknown'}`}
            style={tw`min-h-11 flex-row items-center gap-2.5`}>
            <Icon name={icon} size={20} color="secondaryText" />
            <Typography color="secondaryText">{label}</Typography>
            <Typography variant="monospace" style={tw`flex-1 text-right`}>
                {value || '—'}
            </Typography>
        </View>
    );
}

export function PhotoDetailsView({
    post,
    details,
}: {
    post: Post;
    details: PhotoDetails;
}): ReactNode {
    const { tw } = useTheme();
    const filter = findFilter(post.filterId);
    const weather = formatWeather(details);
    const unfilteredText = post.author.isRemote ? null : 'Original';

    return (
        <View style={tw`bg-surface px-5 py-3`}>
            <DetailRow icon="camera-outline" label="Camera" value={formatCamera(details)} />
            <DetailRow icon="aperture-outline" label="Exposure" value={details.exposure} />
            <DetailRow
                icon="time-outline"
                label="Taken"
                value={details.takenAt && formatCaptureTime(details.takenAt)}
            />
            <DetailRow icon="location-outline" label="Place" value={details.placeName} />
            <DetailRow icon="partly-sunny-outline" label="Weather" value={weather} />
            {weather !== '' && (
                <Typography variant="caption" color="secondaryText" style={tw`-mt-2 text-right`}>
                    Weather data by Open-Meteo.com
                </Typography>
            )}
            <DetailRow
                icon="color-filter-outline"
                label="Filter"
                value={
                    filter
                        ? `${filter.name} (${filter.id}) at ${post.filterIntensity}`
                        : unfilteredText
                }
            />
        </View>
    );
}
