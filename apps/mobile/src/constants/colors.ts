export const LIGHT_COLORS = {
    background: '#FFFFFF',
    surface: '#F5F3F0',
    border: '#E7E3DE',
    text: '#1C1917',
    secondaryText: '#6B645E',
    accent: '#C2410C',
    onAccent: '#FFFFFF',
    danger: '#B91C1C',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
    background: '#000000',
    surface: '#171412',
    border: '#2B2724',
    text: '#FAFAF9',
    secondaryText: '#A8A29E',
    accent: '#FB923C',
    onAccent: '#1C1917',
    danger: '#F87171',
};
