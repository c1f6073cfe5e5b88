import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from './useTheme';

/** Shows the spinner only for a pull; on iOS, a programmatic spinner shifts the content. */
export function useRefreshControl(
    refreshData: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
    const { colors } = useTheme();
    const [isRefreshing, setIsRefreshing] = useState(false);

    function handleRefresh(): void {
        setIsRefreshing(true);
        void refreshData().finally(() => setIsRefreshing(false));
    }

    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.secondaryText}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
        />
    );
}
