import type { Page } from '@playwright/test';
import { findButton, findField } from '../support/app-page';
import { expect, test } from './fixtures';

/** Replaces the browser's recognizer, whose language packs are a download from its vendor. */
async function installRecognizer(page: Page, { isOnDevice }: { isOnDevice: boolean }) {
  await page.addInitScript((hasProcessLocally) => {
    window.SpeechRecognition = class {
      static async available() {
        return 'available';
      }
      static async install() {
        return true;
      }
      start() {
        window.recognition = this;
        this.onstart();
      }
      stop() {
        this.onend();
      }
    };
    if (hasProcessLocally) window.SpeechRecognition.prototype.processLocally = false;
  }, isOnDevice);
  await page.reload();
}

async function emitTranscript(page: Page, transcript: string) {
  await page.waitForFunction(() => window.recognition);
  await page.evaluate(
    (text) => window.recognition.onresult({ results: [{ item: () => ({ transcript: text }) }] }),
    transcript,
  );
}

function findIdentifierField(page: Page) {
  return page.locator('[autocomplete=username]');
}

test.describe('with an on-device recognizer', () => {
  let page: Page;
  test.beforeEach(async ({ openApp }) => {
    page = await openApp(undefined, { locale: 'fr-FR' });
    await installRecognizer(page, { isOnDevice: true });
  });

  test('dictation inserts at the cursor, on the device and in the language of the app', async () => {
    await findIdentifierField(page).fill('bras faible');
    for (let count = 0; count < 'faible'.length; count++) await page.keyboard.press('ArrowLeft');

    await findButton(page, 'Dicter').click();
    await emitTranscript(page, 'go');
    await emitTranscript(page, 'gauche');

    await expect(findIdentifierField(page)).toHaveValue('bras gauche faible');
    expect(await page.evaluate(() => [recognition.lang, recognition.processLocally])).toEqual([
      'fr-FR',
      true,
    ]);
  });

  test('a late transcript does not overwrite typing', async () => {
    await findButton(page, 'Dicter').click();
    await emitTranscript(page, 'bras');

    await findIdentifierField(page).fill('jambe');
    await emitTranscript(page, 'bras gauche');

    await expect(findButton(page, 'Dicter')).toBeVisible();
    await expect(findIdentifierField(page)).toHaveValue('jambe');
  });

  test('a revealed password has no microphone button', async () => {
    await findButton(page, /^Afficher/).click();

    await expect(findField(page, 'Mot de passe')).not.toHaveAttribute('type', 'password');
    await expect(findButton(page, 'Dicter')).toHaveCount(1);
  });
});

test('a recognizer that cannot stay on the device has no microphone button', async ({
  openApp,
}) => {
  const page = await openApp();
  await installRecognizer(page, { isOnDevice: false });

  await findIdentifierField(page).fill('nurse');

  await expect(findButton(page, 'Dictate')).toHaveCount(0);
});
