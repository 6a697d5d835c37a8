import { expect, type Locator, type Page } from '@playwright/test';
import type { Composition } from '../../src/music/model';
import { encodeComposition, FORMAT_VERSION } from '../../src/services/storage/compositionFormat';

interface Point {
  x: number;
  y: number;
}

/** Storage rows for `compositions`, listed in the given order. The app rebuilds the index. */
export function buildStorageRows(
  compositions: Composition[],
  settings = {},
): Record<string, string> {
  const records = compositions.map((composition, index) => {
    const id = `${(index % 16).toString(16)}-${index}`;
    const updatedAt = new Date(Date.now() - index * 86_400_000).toISOString();
    return [
      `comp:${id}`,
      JSON.stringify({
        version: FORMAT_VERSION,
        id,
        createdAt: updatedAt,
        updatedAt,
        ...encodeComposition(composition),
      }),
    ];
  });
  return {
    ...Object.fromEntries(records),
    settings: JSON.stringify({ version: FORMAT_VERSION, ...settings }),
  };
}

/** Drives the preview build as a user would. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getRadio(name: string | RegExp): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getSwitch(name: string): Locator {
    return this.page.getByRole('switch', { name, exact: true });
  }

  getTextbox(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getById(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getCell(matraNumber: number, layerIndex = 0): Locator {
    return this.getById(`cell-${layerIndex}-${matraNumber}`);
  }

  async tapButton(name: string | RegExp, tapCount = 1): Promise<void> {
    for (let tap = 0; tap < tapCount; tap++) await this.getButton(name).click();
  }

  async tapIds(...testIds: string[]): Promise<void> {
    for (const testId of testIds) await this.getById(testId).click();
  }

  /** `keys` is space-separated: swaras, bols, "-", "," and "/2" for a division. */
  async pressKeys(keys: string): Promise<void> {
    const names = { '-': 'sustain', ',': 'rest' };
    await this.tapIds(
      ...keys
        .split(' ')
        .map((key) =>
          key.startsWith('/') ? `division-${key.slice(1)}` : `key-${names[key] ?? key}`,
        ),
    );
  }

  /** Waits until the grid's written cells show `expected`, one word per cell. */
  async expectCells(expected: string): Promise<void> {
    await expect(
      this.page.getByTestId(/^cell-/).filter({ hasText: /\S/, hasNotText: /^sam$/ }),
    ).toHaveText(expected.split(' '));
  }

  async launch(rows: Record<string, string> = {}): Promise<void> {
    await this.page.goto('/metadata.json');
    await this.page.evaluate((entries) => void Object.assign(localStorage, entries), rows);
    await this.page.goto('/');
  }

  async openComposition(composition: Composition, settings = {}): Promise<void> {
    await this.launch(buildStorageRows([composition], settings));
    await this.tapIds('library-item');
    await expect(this.getById('grid')).toBeVisible();
  }

  async createComposition({
    mode = 'expert',
    type = '',
    raagId = '',
    taalId = '',
  } = {}): Promise<void> {
    await this.launch();
    await this.tapIds(`mode-${mode}`);
    if (type) await this.tapIds(`type-${type}`);
    if (raagId) await this.tapIds('raag-picker', `raag-${raagId}`);
    if (taalId) await this.tapIds('taal-picker', `taal-${taalId}`);
    await this.tapIds('create');
  }

  async insertText(text: string): Promise<void> {
    await this.getButton('Type or paste notation').click();
    await this.getById('text-input').fill(text);
    await this.tapIds('text-insert');
  }

  async importFile(content: string | Buffer): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tapIds('import');
    await (
      await chooser
    ).setFiles({ name: 'piece.json', mimeType: 'application/json', buffer: Buffer.from(content) });
  }

  async exportFile(format: 'json' | 'text'): Promise<string> {
    const download = this.page.waitForEvent('download');
    await this.tapIds('export-open', `export-${format}`);
    const chunks = await (await (await download).createReadStream()).toArray();
    await this.tapButton('Close');
    return Buffer.concat(chunks).toString();
  }

  readStoredRows(keyPrefix: string) {
    return this.page.evaluate(
      (prefix) =>
        Object.keys(localStorage)
          .filter((key) => key.startsWith(prefix))
          .map((key) => JSON.parse(localStorage[key])),
      keyPrefix,
    );
  }

  async findCenter(locator: Locator): Promise<Point> {
    await locator.click({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** Sends real touch events, one finger per path. The callbacks run while the fingers are down. */
  async dragFingers(
    paths: [Point, Point][],
    { beforeMove = async () => {}, beforeRelease = async () => {} } = {},
  ): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    const getPoints = (progress: number) =>
      paths.map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress,
      }));
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: getPoints(0),
    });
    await beforeMove();
    for (let step = 1; step <= 20; step++) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: getPoints(step / 20),
      });
    }
    await beforeRelease();
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
