import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import type { SyncBackend } from './syncBackend';

export async function starWord(app: AppDriver, word: string): Promise<void> {
  await app.openWord(word);
  await app.getButton('Ajouter aux favoris').click();
  await app.getButton('Retirer des favoris').waitFor();
  await app.getTab('Dictionnaires').click();
}

export async function submitEmail(app: AppDriver, email: string): Promise<void> {
  await app.getButton('Se connecter').click();
  await app.page.getByRole('textbox', { name: 'Adresse e-mail' }).fill(email);
  await app.getButton('Recevoir un code').click();
}

export async function submitCode(app: AppDriver, code: string): Promise<void> {
  await app.page.getByRole('textbox', { name: 'Code à 6 chiffres' }).fill(code);
}

/** Signs in from the Search screen with the code that the server mails, and stays on the settings. */
export async function signIn(app: AppDriver, backend: SyncBackend, email: string): Promise<void> {
  await app.getButton('Réglages').click();
  await submitEmail(app, email);
  await submitCode(app, await backend.readCode(email));
  await expect(app.page.getByRole('status')).toHaveText(/^Synchronisé à \d\d:\d\d$/);
}

/** The browser's equivalent of a return to the foreground. */
export async function returnToForeground(app: AppDriver): Promise<void> {
  await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
