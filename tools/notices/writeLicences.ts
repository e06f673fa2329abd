import {writeFileSync} from 'node:fs';
import {collectLicences} from './licences';

// Runs after each install, so the Notices screen follows the lock file.
writeFileSync(
  'assets/licences.json',
  JSON.stringify(collectLicences(process.cwd())),
);
