const createBabelTransform = (platform) => [
  'babel-jest',
  {
    presets: ['babel-preset-expo'],
    // Jest runs CommonJS, so import() has to become require().
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', platform },
  },
];

const createNativeProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [
    '<rootDir>/test/native/*.test.{ts,tsx}',
    `<rootDir>/test/native/*.test.${platform}.{ts,tsx}`,
  ],
  transform: { '\\.[jt]sx?$': createBabelTransform(platform) },
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts', '!**/test/native/**'],
      transform: { '\\.[jt]sx?$': createBabelTransform('ios') },
      // The MP3 decoder ships only as ES modules.
      transformIgnorePatterns: [
        '/node_modules/(?!mpg123-decoder|@wasm-audio-decoders|simple-yenc)',
      ],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
