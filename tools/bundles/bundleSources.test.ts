import {findDevelopmentSources} from './bundleSources';

it("finds the project's development code", () => {
  const sources = ['/app/index.ts', '/app/dev/fakes/billing.ts'];

  expect(findDevelopmentSources(sources, '/app')).toEqual([
    'dev/fakes/billing.ts',
  ]);
});

it('ignores a directory of the same name elsewhere in the path', () => {
  const sources = ['/dev/app/node_modules/library/dev/index.js'];

  expect(findDevelopmentSources(sources, '/dev/app')).toEqual([]);
});
