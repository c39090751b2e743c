import type {Page} from '@playwright/test';

import {spellCode} from '../../../src/domain/addressCode';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', {name, exact: true});
}

export function getAlert(page: Page, text: string | RegExp) {
  return page.getByRole('alert').filter({hasText: text});
}

/** Skips the screens lower in the stack, which stay in the document. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

/** Returns the display of `code`, or of any code. */
export function getCodeDisplay(page: Page, code?: string) {
  const name = code ? `Code ${spellCode(code)}` : /^Code /;
  return page.getByRole('group', {name, exact: true});
}
