import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll, beforeAll} from 'vitest';
import {buildTestCoverCatalog} from '../../../dev/testing/testCoverCatalog';
import type {RecognitionOptions} from '../../src/naming/config';
import {createDevRecognition} from './devRecognition';

/** Builds the test catalog for this file. Call the result inside a test. */
export function setUpTestRecognition(): () => RecognitionOptions {
  let directory: string;
  let catalogPath: string;
  beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'riffle-test-'));
    catalogPath = await buildTestCoverCatalog(directory);
  });
  afterAll(() => rm(directory, {recursive: true}));
  return () => createDevRecognition(catalogPath);
}
