import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['test/unit/**/*.test.ts'],
          setupFiles: 'test/support/seed-properties.ts',
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'emulator',
          include: ['test/emulator/**/*.test.ts'],
          setupFiles: 'test/support/seed-properties.ts',
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      { test: { name: 'release', include: ['test/release/*.test.ts'], testTimeout: 600_000, hookTimeout: 1_200_000 } },
    ],
  },
});
