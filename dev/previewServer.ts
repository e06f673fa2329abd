import {once} from 'node:events';
import express from 'express';
import {METRO_URL, PREVIEW_PORT} from './addresses';

const PREVIEW_BUNDLE_URL = `${METRO_URL}/dev/preview/main.bundle?platform=web&dev=true`;

/** Serves the preview's pages and the files that a phone build bundles. */
export async function startPreviewServer(catalogPath: string): Promise<void> {
  const app = express();
  app.get('/preview.js', (_request, response) => {
    response.redirect(PREVIEW_BUNDLE_URL);
  });
  app.get('/catalog.sqlite', (_request, response) => {
    response.sendFile(catalogPath, {dotfiles: 'allow'});
  });
  app.get('/oauth-return', (_request, response) => {
    response.send('Returning to Riffle');
  });
  app.use(['/vendor', '/assets/node_modules'], express.static('node_modules'));
  app.use('/assets', express.static('assets'));
  app.use('/sample', express.static('build/sample'));
  app.use(express.static('dev/preview/pages', {extensions: ['html']}));
  await once(app.listen(PREVIEW_PORT, 'localhost'), 'listening');
}
