import closeWithGrace from 'close-with-grace';
import {DATABASE_URL, prepareDatabase} from './databases';
import {buildDevApp} from './devApp';

const port = Number(process.env.PORT ?? 3000);
const publicUrl = process.env.PUBLIC_URL ?? `http://localhost:${port}`;

try {
  await prepareDatabase(DATABASE_URL);
} catch (error) {
  const {message, code} = error as NodeJS.ErrnoException;
  console.error(
    `The server did not start: PostgreSQL at ${new URL(DATABASE_URL).host} is unreachable or refused the set-up (${message || code}).`,
    '\nStart PostgreSQL, or set DATABASE_URL. Until then the app runs offline.',
  );
  process.exit(1);
}

const app = await buildDevApp({databaseUrl: DATABASE_URL, publicUrl});
closeWithGrace({delay: 2_000}, async ({err: error}) => {
  if (error !== undefined) {
    console.error(error);
  }
  await app.close();
});
await app.listen({port, host: process.env.HOST ?? 'localhost'});
console.log(`Server: ${publicUrl}`);
