import { DefaultTheme, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTheme } from '@/hooks/useTheme';

/** Applies the colour tokens to headers, the tab bar and screen backgrounds. */
export function NavigationTheme({ children }: PropsWithChildren): ReactNode {
    const { colors, isDark } = useTheme();
    const theme: Theme = {
        ...DefaultTheme,
        dark: isDark,
        colors: {
            primary: colors.text,
            background: colors.background,
            card: colors.background,
            text: colors.text,
            border: colors.border,
            notification: colors.accent,
        },
    };
    return (
        <ThemeProvider value={theme}>
            <StatusBar style="auto" />
            {children}
        </ThemeProvider>
    );
}
