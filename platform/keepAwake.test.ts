import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {phoneKeepAwake} from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const activeTags = new Set();

beforeEach(() => {
  activeTags.clear();
  activateKeepAwakeAsync.mockImplementation(async tag => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async tag => activeTags.delete(tag));
});

it('lets the screen sleep after the release', () => {
  const release = phoneKeepAwake.acquire();

  release();

  expect(activeTags.size).toBe(0);
});

it('keeps the screen on while another caller holds it', () => {
  const releaseFirst = phoneKeepAwake.acquire();
  phoneKeepAwake.acquire();

  releaseFirst();

  expect(activeTags.size).toBe(1);
});
