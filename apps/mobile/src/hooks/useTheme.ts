import { useColorScheme } from 'react-native';
import { create as createTailwind, type TailwindFn } from 'twrnc';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';

/** `tw` has the tokens as its only colours, for example `bg-surface` and `border-border`. */
type Theme = { tw: TailwindFn; colors: Colors; isDark: boolean };

function createTheme(colors: Colors, isDark: boolean): Theme {
    return { colors, isDark, tw: createTailwind({ theme: { colors } }) };
}

// One instance per scheme: React Compiler would memoize the styles of a single mutable instance.
const LIGHT_THEME = createTheme(LIGHT_COLORS, false);
const DARK_THEME = createTheme(DARK_COLORS, true);

export function useTheme(): Theme {
    return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
