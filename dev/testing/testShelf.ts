import type {Frame} from '../../recognition/frame';
import type {AppRuntime} from '../../store/runtime';
import {SweepSession} from '../../sweep/sweepSession';
import {
  layOutLegibleShelf,
  SLEEVE_HEIGHT,
  type ShelfSpine,
} from '../../tools/shelf/shelfLayout';
import {
  createSimulatedFrame,
  type SimulationOptions,
} from '../../tools/shelf/simulatedFrame';

export const TEST_RELEASES = [
  ['Nick Drake', 'Pink Moon'],
  ['Talking Heads', 'Remain In Light'],
  ['Portishead', 'Dummy'],
  ['Fela Kuti', 'Zombie'],
  ['Joni Mitchell', 'Hejira'],
  ['Miles Davis', 'Kind Of Blue'],
  ['Alice Coltrane', 'Journey In Satchidananda'],
  ['Kate Bush', 'Hounds Of Love'],
  ['Marvin Gaye', 'Trouble Man'],
  ['Nina Simone', 'Pastel Blues'],
  ['Kraftwerk', 'Autobahn'],
  ['Patti Smith', 'Horses'],
  ['Curtis Mayfield', 'Super Fly'],
  ['Brian Eno', 'Another Green World'],
  ['Television', 'Marquee Moon'],
  ['Stevie Wonder', 'Innervisions'],
].map(([artist, title], index) => ({
  releaseId: index + 1,
  masterId: 101 + index,
  artist,
  title,
}));

/** One spine for each of `releases`, printed with its artist and title. */
export function createTestShelf(
  releases: readonly {artist: string; title: string}[],
): ShelfSpine[] {
  return layOutLegibleShelf(releases.map(({artist, title}) => [artist, title]));
}

/** A frame that is centred on `spines[index]` and shows two more on each side. */
export function createTestFrame(
  spines: readonly ShelfSpine[],
  index: number,
  {zoom = 1, ...options}: SimulationOptions & {zoom?: number} = {},
): Frame {
  const camera = {
    width: 270,
    height: 1200,
    target: {
      x: spines[index].left + spines[index].width / 2,
      y: -SLEEVE_HEIGHT / 2,
    },
    pixelsPerMillimeter: 3 * zoom,
    rollDegrees: 0,
  };
  return createSimulatedFrame(spines, camera, options);
}

/** Sweeps spines printed with `releases` through the real session. Resolves to the sweep's id. */
export async function sweepTestShelf(
  {database, catalog, services: {fileStore}}: AppRuntime,
  releases: readonly {artist: string; title: string}[],
): Promise<string> {
  const spines = createTestShelf(releases);
  const session = new SweepSession(
    {database, catalog, fileStore},
    () => undefined,
  );
  for (const index of spines.keys()) {
    await session.processFrame(createTestFrame(spines, index), 1000 * index);
  }
  await session.stop();
  return session.sweepId;
}
