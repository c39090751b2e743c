import {expect, type Page} from '@playwright/test';

import {API_URL} from './stack';
import {
  CONTROLS_STORAGE_KEY,
  DEFAULT_CONTROLS,
  type Controls,
} from '../../../dev/preview/controlValues';
import type {Coordinates} from '../../../src/domain/coordinates';

/** Drives the simulated device through `window.preview`. */
export class Phone {
  constructor(private readonly page: Page) {}

  get pin() {
    return this.page.getByRole('img', {name: 'Pin', exact: true});
  }

  /**
   * Cold-starts the app at `path`. Storage and controls survive from the previous
   * launch, and `controls` apply before the app starts.
   */
  async launch(controls: Partial<Controls> = {}, path = '/') {
    // Any document of the origin can write its storage; this one has no script.
    await this.page.goto('/blank.html');
    await this.page.evaluate(
      ([key, defaults, changes]) => {
        const stored = JSON.parse(localStorage.getItem(key) ?? '{}');
        const merged = {...defaults, ...stored, ...changes};
        localStorage.setItem(key, JSON.stringify(merged));
      },
      [CONTROLS_STORAGE_KEY, DEFAULT_CONTROLS, controls] as const,
    );
    await this.page.goto(path);
    await this.page.waitForFunction(() => window.preview);
  }

  setControls(controls: Partial<Controls>) {
    return this.page.evaluate(
      changes => window.preview.setControls(changes),
      controls,
    );
  }

  async waitForMapIdle() {
    await this.page.waitForFunction(() => window.preview.isMapIdle());
  }

  async expectMapCenter({lat, lng}: Coordinates) {
    await expect
      .poll(() =>
        this.page.evaluate(() => window.preview.getMapRegion().center),
      )
      .toEqual({lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5)});
  }

  async moveCamera(center: Coordinates, zoom: number) {
    await this.waitForMapIdle();
    await this.page.evaluate(region => window.preview.setMapRegion(region), {
      center,
      zoom,
    });
    await this.waitForMapIdle();
  }

  countRenderedFeatures(layerId: string) {
    return this.page.evaluate(
      id => window.preview.countRenderedFeatures(id),
      layerId,
    );
  }

  /** The position must be in view. */
  async tapMap(position: Coordinates) {
    const {x, y} = await this.projectPosition(position);
    await this.page.mouse.click(x, y);
  }

  /** The pin and `position` must both be in view. */
  async dragPin(position: Coordinates) {
    const target = await this.projectPosition(position);
    const box = await this.pin.boundingBox();
    // The pointer holds the pin this far above its tip.
    const gripOffset = 30;
    await this.page.mouse.move(
      box.x + box.width / 2,
      box.y + box.height - gripOffset,
    );
    await this.page.mouse.down();
    await this.page.mouse.move(target.x, target.y - gripOffset, {steps: 4});
    await this.page.mouse.up();
  }

  readClipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  writeClipboard(text: string) {
    return this.page.evaluate(
      value => navigator.clipboard.writeText(value),
      text,
    );
  }

  /** The share sheet must be open. */
  readSharedText() {
    const sheet = this.page.getByRole('dialog', {name: 'Share sheet'});
    return sheet.getByRole('paragraph').innerText();
  }

  readStorage() {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  /** Returns a list that collects `METHOD /path` for each later request to the registry. */
  recordRequests() {
    const requests: string[] = [];
    this.page.on('request', request => {
      const {origin, pathname} = new URL(request.url());
      if (origin === API_URL) {
        requests.push(`${request.method()} ${pathname}`);
      }
    });
    return requests;
  }

  private async projectPosition(position: Coordinates) {
    await this.waitForMapIdle();
    return this.page.evaluate(
      target => window.preview.projectPosition(target),
      position,
    );
  }
}
