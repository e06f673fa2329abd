import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {globals: true, testTimeout: 30_000, hookTimeout: 60_000},
});
