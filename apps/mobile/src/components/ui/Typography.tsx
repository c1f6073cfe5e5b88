import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

const SERIF_FONT = Platform.select({ ios: 'ui-serif', default: 'serif' });
const MONOSPACE_FONT = Platform.select({ ios: 'ui-monospace', default: 'monospace' });

const variants = StyleSheet.create({
    caption: { fontSize: 13, lineHeight: 18 },
    captionBold: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
    monospace: { fontSize: 13, lineHeight: 18, fontFamily: MONOSPACE_FONT },
    body: { fontSize: 15, lineHeight: 21 },
    bodyBold: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
    headline: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
    title: { fontSize: 24, lineHeight: 31, fontWeight: '700' },
    serifTitle: { fontSize: 24, lineHeight: 31, fontWeight: '700', fontFamily: SERIF_FONT },
});

type TypographyProps = TextProps & { variant?: keyof typeof variants; color?: ColorName };

export function Typography({
    variant = 'body',
    color = 'text',
    style,
    ...textProps
}: TypographyProps): ReactNode {
    const { colors } = useTheme();
    return <Text style={[variants[variant], { color: colors[color] }, style]} {...textProps} />;
}
