process.env.EXPO_PUBLIC_API_URL = 'https://shortroll.test';

/** Packages that are published as ES modules or as untranspiled source. */
const TRANSFORMED_PACKAGES = [
    '@?react-native',
    '@?expo',
    '@shopify',
    'standard-navigation',
    'uuid',
    'p-limit',
    'yocto-queue',
];

module.exports = {
    testTimeout: 120_000,
    projects: ['ios', 'android'].map((platform) => ({
        displayName: platform,
        preset: `jest-expo/${platform}`,
        resolver: 'react-native-worklets/jest/resolver',
        moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
        setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
        transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    })),
};
