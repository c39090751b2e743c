import {expect, test} from './support/fixtures';

test.use({viewport: {width: 1280, height: 900}});

test('a control beside the phone frame reaches the app inside it', async ({
  page,
}) => {
  await page.goto('/');
  const app = page.getByTitle('Pinstead').contentFrame();
  await expect(app.getByRole('button', {name: 'Create address'})).toBeEnabled();

  await page.getByLabel('Connectivity').selectOption({label: 'Airplane mode'});

  await expect(app.getByRole('alert')).toContainText('You’re offline');
});
