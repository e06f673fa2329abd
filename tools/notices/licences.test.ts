import {dependencies} from '../../package.json';
import {collectLicences} from './licences';

const licences = collectLicences(process.cwd());
const names = licences.map(licence => licence.name);

it('lists every runtime dependency', () => {
  expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});

it('lists an indirect dependency with its licence text', () => {
  expect(licences).toContainEqual({
    name: 'immer',
    type: 'MIT',
    text: expect.stringContaining('Permission is hereby granted'),
  });
});

it('lists the fonts', () => {
  expect(names).toContain('Inter');
});

it('leaves out development tools', () => {
  expect(names).not.toContain('prettier');
});
