import type { Page } from '@playwright/test';
import { fillField, pressButton } from './controls';

export async function enterCode(page: Page, code: string) {
  await fillField(page, `${code.length}-digit code`, code);
}

export async function enterPin(page: Page, pin: string) {
  for (const digit of pin) {
    await pressButton(page, digit);
  }
}

export async function choosePin(page: Page, pin: string) {
  await page.getByText('Enter your new PIN').waitFor();
  await enterPin(page, pin);
  await enterPin(page, pin);
}

interface Invitee {
  email: string;
  code: string;
  password: string;
  pin: string;
}

/** Goes from Sign-in to the last step of activation, the privacy notice. */
export async function fillActivationSteps(
  page: Page,
  { email, code, password, pin }: Invitee,
) {
  await pressButton(page, 'Activate your account');
  await fillField(page, 'E-mail', email);
  await enterCode(page, code);
  await fillField(page, 'New password', password);
  await pressButton(page, 'Continue');
  await choosePin(page, pin);
}

/** Activates an account, starting from Sign-in. */
export async function activateAccount(page: Page, invitee: Invitee) {
  await fillActivationSteps(page, invitee);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Activate account');
}

/** Opens an entry of Profile's menu, starting from Home. */
export async function openProfileEntry(page: Page, name: string) {
  await page.getByRole('button', { name: 'Open profile' }).click();
  await page.getByRole('button', { name }).click();
}
