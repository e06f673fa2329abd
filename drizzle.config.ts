import {defineConfig} from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  casing: 'snake_case',
  schema: './database/schema',
  out: './database/migrations',
});
