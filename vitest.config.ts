import { defineConfig } from 'vitest/config';

// Vitest runs every *.test.ts file, in Node. Jest runs the *.test.tsx files, under React Native.
export default defineConfig({
  test: {
    include: ['{apps,packages,dev,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
