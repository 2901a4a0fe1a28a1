// Steps that the sign-in, profile and security tests share.

import { expect } from '@playwright/test';
import type { TestServer } from '../../packages/server/test/testServer';
import type { AppDriver } from './appDriver';

export function getField({ page }: AppDriver, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function requestCode(app: AppDriver, email: string) {
  await getField(app, 'E-mail').fill(email);
  await app.pressButton('Send code');
  await expect(app.getVisibleText('Check your e-mail')).toBeVisible();
}

export async function signInWithCode(
  app: AppDriver,
  server: TestServer,
  email: string
) {
  await requestCode(app, email);
  await getField(app, 'Code').pressSequentially(server.getLatestCode(email));
}

/** Presses the row whose title is `title`, whatever its subtitle. */
export async function pressRow(app: AppDriver, title: string) {
  await app.pressButton(new RegExp(`^${title}`));
}

export async function openProfileScreen(app: AppDriver, title: string) {
  await app.pressButton('Profile');
  await pressRow(app, title);
}

export async function pressSheetButton({ page }: AppDriver, name: string) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}

export async function expectSignInScreen({ page }: AppDriver) {
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
}

/** Every key and value that the app has stored on the phone. */
export function readPhoneStorage({ page }: AppDriver) {
  return page.evaluate(() => JSON.stringify(Object.entries(localStorage)));
}
