import type {Phone} from './phone';

export const READABLE_SPINES = [
  ['NICK DRAKE', 'PINK MOON'],
  ['TALKING HEADS', 'REMAIN IN LIGHT'],
  ['PORTISHEAD', 'DUMMY'],
  ['FELA KUTI', 'ZOMBIE'],
  ['MILES DAVIS', 'KIND OF BLUE'],
];

/** Only the start of the title is legible, which scores about 0.6. */
export const WORN_SPINE = ['JONI MITCHELL B'];

/** Points the camera at a shelf. Its pan begins with the next frame. */
export function showShelf(
  phone: Phone,
  spinePieces: string[][],
  speed: 'slow' | 'fast' = 'slow',
): Promise<void> {
  return phone.page.evaluate(
    shelf => window.preview.showShelf(shelf.spinePieces, shelf.speed),
    {spinePieces, speed},
  );
}

/** Opens Sweep on a shelf that fits in one frame, and pans for two frames. */
export async function startSweep(
  phone: Phone,
  spinePieces: string[][],
): Promise<void> {
  await showShelf(phone, spinePieces);
  await phone.pressButton(/^Sweep/);
  await phone.waitForFrames(2);
}

export async function sweepToReview(
  phone: Phone,
  spinePieces: string[][],
): Promise<void> {
  await startSweep(phone, spinePieces);
  await phone.pressButton('Stop');
  await phone.screen.getByRole('heading', {name: 'Review'}).waitFor();
}
