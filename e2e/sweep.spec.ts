import {expect, test} from './support/phone';
import {
  READABLE_SPINES,
  showShelf,
  startSweep,
  sweepToReview,
  WORN_SPINE,
} from './support/sweepShelf';

const [PINK_MOON] = READABLE_SPINES;

test(
  'a fresh install shows an empty shelf and sweeps without an account',
  {tag: '@acceptance-01'},
  async ({phone}) => {
    await phone.launchApp();
    await expect(phone.getButton('Sweep your first shelf')).toBeVisible();

    await sweepToReview(phone, [PINK_MOON]);
    await phone.pressButton('Add 1 record to shelf');

    await expect(phone.getButton(/^Pink Moon/)).toBeVisible();
    await expect(phone.page.getByText(/sign in/i)).toHaveCount(0);
  },
);

test(
  'five spines are matched in airplane mode',
  {tag: '@acceptance-02'},
  async ({phone}) => {
    await phone.launchApp({isOnline: false});

    await sweepToReview(phone, READABLE_SPINES);

    await expect(phone.screen.getByTestId(/^capture-/)).toHaveCount(5);
    await expect(phone.screen.getByTestId('capture-matched')).toContainText([
      'Pink Moon',
      'Remain In Light',
      'Dummy',
      'Zombie',
      'Kind Of Blue',
    ]);
  },
);

test(
  'a spine below the threshold is unsure, and Skip leaves it off the shelf',
  {tag: '@acceptance-03'},
  async ({phone}) => {
    await phone.launchApp();
    await sweepToReview(phone, [PINK_MOON, WORN_SPINE]);
    const scores = phone.screen
      .getByTestId('capture-unsure')
      .getByText(/^\d+%$/);
    await expect(scores.first()).toBeVisible();
    expect(parseInt(await scores.first().innerText(), 10)).toBeLessThan(75);
    expect(await scores.count()).toBeLessThanOrEqual(3);

    await phone.pressButton('Skip');
    await expect(phone.screen.getByTestId('capture-skipped')).toBeVisible();
    await phone.pressButton('Add 1 record to shelf');

    await expect(phone.getButton(/^Pink Moon/)).toBeVisible();
    await expect(
      phone.screen.getByText('1 record', {exact: true}),
    ).toBeVisible();
  },
);

test(
  'a corrected record is matched with confidence 1 in the next sweep',
  {tag: '@acceptance-04'},
  async ({phone}) => {
    await phone.launchApp();
    await sweepToReview(phone, [PINK_MOON]);
    await phone.pressButton('Add 1 record to shelf');
    await phone.pressButton(/^Pink Moon/);
    await phone.pressButton(/^Edit/);
    await phone.pressButton('Change album');
    await phone.screen.getByRole('textbox').fill('portishead dummy');
    await phone.getButton(/Dummy/).first().click();
    await phone.pressButton('Save');
    await phone.pressButton('Back');

    await sweepToReview(phone, [PINK_MOON]);

    await expect(phone.screen.getByTestId(/^capture-/)).toHaveText([
      /Dummy.*100%/,
    ]);
  },
);

test('an app that is killed during a sweep resumes at Review', async ({
  phone,
}) => {
  await phone.launchApp();
  await startSweep(phone, READABLE_SPINES.slice(0, 2));

  await phone.launchApp();
  await phone.pressButton('Review');

  await expect(phone.screen.getByTestId('capture-matched')).toHaveCount(2);
  await expect(
    phone.screen.getByRole('img', {name: 'Photo of the spine'}).first(),
  ).toBeVisible();
});

test('a fast pan says "Slow down"', async ({phone}) => {
  await phone.launchApp();
  await showShelf(
    phone,
    Array.from({length: 60}, (_, index) => [`NO ${index}`]),
    'fast',
  );

  await phone.pressButton(/^Sweep/);

  await expect(phone.screen.getByText('Slow down')).toBeVisible();
});
