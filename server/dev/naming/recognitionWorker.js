// Worker threads do not inherit tsx's loaders, so this module registers them.
import {register as registerCommonJs} from 'tsx/cjs/api';
import {register as registerModules} from 'tsx/esm/api';

registerCommonJs();
registerModules();

export const {prepareThread, identifyEmbedding, identifyPhoto} =
  await import('../../src/naming/recognitionWorker.ts');
