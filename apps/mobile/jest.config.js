process.env.EXPO_PUBLIC_API_URL = 'https://shortroll.test';

/** Packages that are published as ES modules or as untranspiled source. */
const TRANSFORMED_PACKAGES = [
    '@?react-native',
    '@?expo',
    '@shopify',
    '@notifee',
    'standard-navigation',
    'uuid',
    'p-limit',
    'yocto-queue',
];

module.exports = {
    testTimeout: 120_000,
    maxWorkers: 2,
    projects: ['ios', 'android'].map((platform) => ({
        displayName: platform,
        preset: `jest-expo/${platform}`,
        resolver: 'react-native-reanimated/jest/resolver',
        moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
        // Loads CanvasKit, so Skia renders real pixels.
        testEnvironment: '@shopify/react-native-skia/jestEnv.js',
        testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
        setupFilesAfterEnv: [
            '@shopify/react-native-skia/jestSetup.js',
            '<rootDir>/src/testing/setup.ts',
        ],
        transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    })),
};
