/** Header options shared by the stacks and the tabs. Colours come from the navigation theme. */
export const HEADER_OPTIONS = {
    headerShadowVisible: false,
    headerTitleAlign: 'center',
    headerBackButtonDisplayMode: 'minimal',
    headerTitleStyle: { fontSize: 17, fontWeight: '600' },
} as const;
