import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

// Libraries that ship only as ES modules or as React Native source.
const UNCOMPILED = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    '@shopify',
    '@gorhom',
    '@10play',
    '@exodus',
    'mime/',
    'htmlparser2',
    'entities',
    'dom(handler|utils|elementtype|-serializer)',
    'p-limit',
    'yocto-queue',
];

const SOURCE = '\\.[jt]sx?$';

const project = ({watchPlugins, ...preset}) => ({
    ...preset,
    transform: {
        ...preset.transform,
        [SOURCE]: [
            'babel-jest',
            {...preset.transform[SOURCE][1], plugins: ['./test/phone/support/importAsRequire.cjs']},
        ],
    },
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.jsx'],
    moduleNameMapper: {
        ...preset.moduleNameMapper,
        '^@/(.*)$': '<rootDir>/$1',
        // The phone's build of OpenPGP.js has tests of its own, in test/hermes.
        '^openpgp$': '<rootDir>/node_modules/openpgp/dist/node/openpgp.min.cjs',
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/nativeModules.js'],
});

export default {projects: [ios, android].map(project), testTimeout: 120_000};
