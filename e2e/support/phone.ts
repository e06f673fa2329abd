import {readFileSync} from 'node:fs';
import {test as baseTest, type Locator, type Page} from '@playwright/test';
import type {RecordStatus} from '../../database/schema/records';
import type {SampleImageKind} from '../../dev/preview/preview';
import type {CatalogRelease} from '../../recognition/release';
import type {TabName} from '../../services/routes';

export {expect} from '@playwright/test';

/** Returns the sample catalog's pressings with this title, in catalog order. */
export function findSampleReleases(title: string): CatalogRelease[] {
  const releases: CatalogRelease[] = JSON.parse(
    readFileSync('build/sample/releases.json', 'utf8'),
  );
  return releases.filter(release => release.title === title);
}

/** One installation of the app. `page.evaluate` reaches the rest through `window.preview`. */
export class Phone {
  /** The screen in front. Sheets are outside it; use `sheet`. */
  readonly screen: Locator;
  readonly sheet: Locator;

  constructor(readonly page: Page) {
    this.screen = page.locator('[data-screen=focused]');
    this.sheet = page.getByTestId('sheet');
  }

  /** Launches the app. A second call acts as killing and reopening it. */
  async launchApp({isOnline = true} = {}): Promise<void> {
    await this.page.goto(isOnline ? '/phone' : '/phone?offline');
    await this.page.waitForFunction(() => window.preview !== undefined);
  }

  getButton(name: string | RegExp): Locator {
    return this.screen.getByRole('button', {name, exact: true});
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async pressSheetButton(name: string | RegExp): Promise<void> {
    await this.sheet.getByText(name, {exact: true}).last().click();
    await this.sheet.waitFor({state: 'detached'});
  }

  async selectTab(name: TabName): Promise<void> {
    await this.page.getByRole('tab', {name}).click();
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.page.evaluate(
      value => window.preview.services.connectivity.setOnline(value),
      isOnline,
    );
  }

  loadSampleData(): Promise<void> {
    return this.page.evaluate(() => window.preview.loadSampleData());
  }

  addRecord(release: CatalogRelease, status: RecordStatus) {
    return this.page.evaluate(
      entry => window.preview.addRecord(entry.release, entry.status),
      {release, status},
    );
  }

  showSample(
    kind: SampleImageKind,
    {releaseId}: CatalogRelease,
    turnDegrees = 0,
  ): Promise<void> {
    return this.page.evaluate(
      sample =>
        window.preview.showSample(
          sample.kind,
          sample.releaseId,
          sample.turnDegrees,
        ),
      {kind, releaseId, turnDegrees},
    );
  }

  async denyCamera(): Promise<void> {
    await this.page.evaluate(() => {
      window.preview.services.camera.permission = 'denied';
    });
  }

  /** Resolves once the app has handled `frameCount` more camera frames. */
  async waitForFrames(frameCount: number): Promise<void> {
    const startCount = await this.page.evaluate(
      () => window.preview.services.camera.frameCount,
    );
    await this.page.waitForFunction(
      endCount => window.preview.services.camera.frameCount >= endCount,
      startCount + frameCount,
    );
  }

  getHapticPatterns(): Promise<string[]> {
    return this.page.evaluate(() => window.preview.services.haptics.patterns);
  }
}

interface PhoneFixtures {
  phone: Phone;
  /** A second installation with its own storage. */
  otherPhone: Phone;
}

/** The phones are not launched yet: call `launchApp`. */
export const test = baseTest.extend<PhoneFixtures>({
  phone: async ({page}, provide) => {
    await provide(new Phone(page));
  },
  otherPhone: async ({browser}, provide) => {
    const context = await browser.newContext();
    await provide(new Phone(await context.newPage()));
    await context.close();
  },
});
