import type {Locator} from '@playwright/test';
import type {Phone} from './phone';

/** Four records, one of them with a warning, and two rows to skip. */
export const COLLECTION_CSV = `Catalog#,Artist,Title,Label,Format,Rating,Released,release_id,CollectionFolder,Date Added,Collection Media Condition,Collection Sleeve Condition,Collection Notes
"RAL-8801, none",山下達郎,For You,"Air Records, Air Records","LP, Album",5,1982,11,City pop,2024-03-25 14:05:09,Near Mint (NM or M-),Very Good Plus (VG+),With obi and insert. Light crackle at the start of side B.
"CST012LP, CST 012, KRANK043",Godspeed You Black Emperor! And The Extended Montréal Ensemble,Lift Your Skinny Fists Like Antennas To Heaven (Twentieth Anniversary Edition),"Constellation, Kranky","2xLP, Album",,2000,12,Uncategorized,2024-03-24 10:00:00,,,
none,Unknown Artist,Untitled,,"12"", W/Lbl",,0,13,Uncategorized,2024-03-23 10:00:00,,,
R2-533806,Fleetwood Mac,Rumours,Warner Bros.,"CD, Album, RE, RM + CD, RM + DVD-V, NTSC + CD, RM ",,2013,14,Uncategorized,2024-03-22 10:00:00,,,
CDV 2644,Massive Attack,Blue Lines,Virgin,"CD, Album",,1991,15,Uncategorized,2024-03-21 10:00:00,,,
SD 8216,Led Zeppelin,,Atlantic,"LP, Album",,1969,16,Uncategorized,2024-03-20 10:00:00,,,
`;

export function getSearchBox(phone: Phone): Locator {
  return phone.screen.getByPlaceholder(/^Artist, title, label/);
}

/** From the Import screen, picks a file that holds `text`. */
export async function chooseCsvFile(phone: Phone, text: string): Promise<void> {
  const pendingChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(/^Choose (a CSV|another) file$/);
  const chooser = await pendingChooser;
  await chooser.setFiles({
    name: 'collection.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}

export async function swipeLeft(
  {page, screen}: Phone,
  row: Locator,
): Promise<void> {
  // The drawer renders its buttons after a delay, and cannot open before then.
  await screen.getByTestId('swipe-delete').last().waitFor({state: 'attached'});
  await row.hover();
  const box = await row.boundingBox();
  if (box === null) {
    throw new Error('row must be visible to be swiped');
  }
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width - 10, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 240, y, {steps: 12});
  await page.mouse.up();
}
