import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,dev,test,bench}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'dev/app/**', 'test/browser/**'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
