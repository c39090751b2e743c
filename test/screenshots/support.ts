import AxeBuilder from '@axe-core/playwright';
import type {Locator, Page} from '@playwright/test';

import {PROJECT_DIRECTORY} from '../../dev/stack/config';
import {expect, test as endToEndTest} from '../e2e/support/fixtures';
import {API_URL} from '../e2e/support/stack';

/** The last one stays in effect between captures. */
const VIEWPORTS = [
  {width: 320, height: 568},
  {width: 390, height: 844},
];
const ANIMATION_DURATION_MS = 400;

export const LONGEST_LABEL =
  'Mama Wanjiku Wholesale & Retail, opposite the matatu stage 4';

type Capture = (name: string, awaitedElement: Locator) => Promise<void>;

export const test = endToEndTest.extend<{capture: Capture}>({
  /** Saves the state at each viewport, and checks its accessibility. */
  capture: async ({page, phone}, provide) => {
    await provide(async (name, awaitedElement) => {
      await expect(awaitedElement).toBeVisible({timeout: 30_000});
      await page.mouse.move(0, 0);
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await phone.waitForMapIdle();
        await page.screenshot({
          path: `${PROJECT_DIRECTORY}/screenshots/${viewport.width}/${name}.png`,
        });
      }
      const {violations} = await new AxeBuilder({page})
        .options({resultTypes: ['violations']})
        .setLegacyMode()
        .analyze();
      const seriousViolations = violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      expect.soft(seriousViolations, name).toEqual([]);
    });
  },
});

function interceptRequests(
  page: Page,
  pathPattern: string,
  handler: Parameters<Page['route']>[1],
) {
  return page.route(`${API_URL}${pathPattern}`, handler);
}

/** Answers matching requests in place of the server, until `restoreServer`. */
export function replaceReply(
  page: Page,
  pathPattern: string,
  json: unknown,
  status = 200,
) {
  const headers = {'Access-Control-Allow-Origin': '*'};
  return interceptRequests(page, pathPattern, route =>
    route.fulfill({status, json, headers}),
  );
}

export function replaceWithError(
  page: Page,
  pathPattern: string,
  [status, code, message]: readonly [number, string, string],
) {
  return replaceReply(page, pathPattern, {error: {code, message}}, status);
}

/** Leaves matching requests unanswered, and returns a function that releases them. */
export async function delayRequests(page: Page, pathPattern: string) {
  let releaseRequests = () => {};
  const release = new Promise<void>(resolve => (releaseRequests = resolve));
  await interceptRequests(page, pathPattern, async route => {
    await release;
    await route.fallback();
  });
  return releaseRequests;
}

export function restoreServer(page: Page) {
  return page.unrouteAll({behavior: 'ignoreErrors'});
}

export const SERVER_ERROR = [
  500,
  'server_error',
  'Something went wrong on our side. Please try again.',
] as const;
