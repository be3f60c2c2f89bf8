import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export default defineConfig({
  resolve: {
    alias: {
      '@core': folder('core'),
      '@server': folder('server'),
      '@provider': folder('wallet-provider'),
      '@sandbox': folder('sandbox'),
      '@': folder('src'),
    },
  },
  test: { include: ['tests/**/*.test.ts'], testTimeout: 120_000, hookTimeout: 180_000, maxWorkers: 2 },
});
