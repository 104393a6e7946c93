import type { Page, Route } from '@playwright/test';
import type { StoredSeries } from '../../dev/stand-ins/archive/series';
import { chooseOption, findButton, findRequestRow, findText } from '../support/app-page';
import { expectNoAxeViolations } from '../support/axe';
import { attachSeries } from '../support/archive';
import { signIn } from '../support/user-client';
import { fillSlice, generateNumberedSeries } from '../viewer/series';
import {
  dragAcross,
  findViewer,
  pinchOut,
  readCenterGrey,
  waitForAllSlices,
} from '../viewer/viewer-page';
import { test as base, expect } from './fixtures';

const test = base.extend<{ openInbox: (series: StoredSeries) => Promise<Page> }>({
  async openInbox({ region, openApp }, provide) {
    await provide(async (series) => {
      const [page] = await Promise.all([
        openApp('internist', { hasTouch: true }),
        attachSeries(region, await signIn(region, 'emergency'), series),
      ]);
      return page;
    });
  },
});

async function openViewer(page: Page) {
  await findRequestRow(page).click();
  await findButton(page, /Generated series/).click();
  return findViewer(page);
}

test('acceptance 9: the slider shows 300 slices in order, and a preset applies', async ({
  openInbox,
}) => {
  const page = await openInbox(generateNumberedSeries(300));
  const viewer = await openViewer(page);
  await waitForAllSlices(viewer);
  await findButton(viewer, 'Angio').click();

  const sliceNumbers: number[] = [];
  await dragAcross(
    viewer.getByRole('slider'),
    { from: 0.01, to: 0.99, stepCount: 12 },
    async () => {
      const sliceNumber = parseInt(await viewer.locator('#counter').innerText());
      const hounsfieldValue = sliceNumber - 1;
      expect(await readCenterGrey(viewer)).toBe(Math.round(((hounsfieldValue + 130) / 599) * 255));
      sliceNumbers.push(sliceNumber);
    },
  );

  expect(sliceNumbers).toEqual([...new Set(sliceNumbers)].sort((left, right) => left - right));
  expect([sliceNumbers[0], sliceNumbers.at(-1)]).toEqual([1, 300]);
});

test('keys, wheel and swipe reach slices that keep their own rescale, sides and warnings', async ({
  openInbox,
}) => {
  const slices = [
    { pixels: fillSlice(1064), RescaleIntercept: -1024, WindowCenter: 0 },
    { pixels: fillSlice(80), RescaleSlope: 0.5 },
    { pixels: fillSlice(0), PhotometricInterpretation: 'MONOCHROME1', LossyImageCompression: '01' },
  ];
  const page = await openInbox(generateNumberedSeries(3, (index) => slices[index]));
  const viewer = await openViewer(page);
  const counter = viewer.locator('#counter');
  await waitForAllSlices(viewer);
  await expect(viewer.locator('#right-marker')).toHaveText('L');

  await test.step('two rescales of 40 HU give one value and one grey', async () => {
    await page.keyboard.press('ArrowUp');
    await expect(counter).toHaveText('1 / 3');
    await findButton(viewer, 'Value').tap();
    await viewer.locator('#stage').click();
    await expect(findText(viewer, '40 HU')).toBeVisible();
    expect(await readCenterGrey(viewer)).toBe(40);

    await page.mouse.wheel(0, 100);
    await expect(counter).toHaveText('2 / 3');
    await expect(findText(viewer, '40 HU')).toBeVisible();
    expect(await readCenterGrey(viewer)).toBe(40);
  });

  await test.step('a lossy MONOCHROME1 slice is inverted and says that it is lossy', async () => {
    await findButton(viewer, 'Scroll').tap();
    await dragAcross(viewer.locator('#image'), { from: 0.4, to: 0.6 });
    await expect(counter).toHaveText('3 / 3');
    await expect(findText(viewer, 'Lossy original')).toBeVisible();
    expect(await readCenterGrey(viewer)).toBe(255);
  });
});

test('every window preset is in view on a narrow phone', async ({ openInbox }) => {
  const page = await openInbox(generateNumberedSeries(1));
  await page.setViewportSize({ width: 360, height: 640 });

  const viewer = await openViewer(page);

  await expect(findButton(viewer, 'Angio')).toBeInViewport({ ratio: 1 });
});

test('an MR starts in its own window, which a drag changes, and has no HU', async ({
  openInbox,
}) => {
  const content = { Modality: 'MR', pixels: fillSlice(500), WindowWidth: 1000, WindowCenter: 800 };
  const viewer = await openViewer(await openInbox(generateNumberedSeries(1, () => content)));
  await waitForAllSlices(viewer);
  expect(await readCenterGrey(viewer)).toBe(51);
  await expect(findButton(viewer, 'Brain')).toBeHidden();

  await findButton(viewer, 'Value').tap();
  await viewer.locator('#stage').tap();
  await expect(viewer.locator('#probe')).toHaveText('500');

  await findButton(viewer, 'Window').tap();
  await dragAcross(viewer.locator('#image'), { from: 0.2, to: 0.8 });
  expect(await readCenterGrey(viewer)).toBeGreaterThan(80);
});

test('a labelled picture shows until the viewer has loaded', async ({ openInbox }) => {
  const page = await openInbox(generateNumberedSeries(1));
  await expect((await openViewer(page)).locator('#image')).toBeVisible();
  await page.route('**/*.wasm', () => {});

  // At its own address, the viewer starts without a case screen that could have prepared it.
  await page.reload();

  const poster = page.getByTestId('viewer-poster');
  await expect(poster).toHaveText('Preview, not for measuring');
  await expect(poster.locator('img')).toHaveJSProperty('naturalWidth', 128);
  await page.unrouteAll();
  await expect(poster).toBeHidden();
});

test('a preview says so, and cannot be measured until it is lossless', async ({ openInbox }) => {
  const page = await openInbox(generateNumberedSeries(1));
  const heldRoutes: Route[] = [];
  await page.route(/\/(opening-detail|segments)/, (route) => heldRoutes.push(route));
  const viewer = await openViewer(page);
  const measureImage = () => dragAcross(viewer.locator('#image'), { from: 0.25, to: 0.75 });

  await expect(findText(viewer, 'Preview, not for measuring')).toBeVisible();
  await findButton(viewer, 'Length').tap();
  await measureImage();
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await page.unrouteAll();
  await expect(findText(viewer, 'Preview')).toBeHidden();
  await expect(viewer.locator('#measurement')).toBeHidden();

  await measureImage();
  await expect(findText(viewer, '16 px')).toBeVisible();
  await expect(findText(viewer, 'No pixel spacing')).toBeVisible();
});

test('a key image reopens on its slice, window and measurement', async ({ openInbox, openApp }) => {
  const size = { Rows: 100, Columns: 1000, PixelSpacing: [0.8, 0.5] };
  const series = generateNumberedSeries(3, (index) => ({
    ...size,
    pixels: new Uint16Array(100_000).fill(index * 20),
  }));
  const page = await openInbox(series);
  const viewer = await openViewer(page);
  await waitForAllSlices(viewer);
  await page.keyboard.press('End');
  await findButton(viewer, 'Brain').tap();

  await test.step('400 columns measure 200 mm when zoomed', async () => {
    await findButton(viewer, 'Length').tap();
    await pinchOut(viewer.locator('#stage'));
    await expect(findButton(viewer, 'Reset zoom')).toBeVisible();
    await dragAcross(viewer.locator('#image'), { from: 0.3, to: 0.7 });
    await expect(findText(viewer, '200 mm')).toBeVisible();
  });

  await findButton(viewer, 'Pin').tap();
  await expect(findText(page, '1 key image pinned')).toBeVisible();
  await findButton(page, 'Back').click();
  await findButton(page, 'Reply').click();
  await page.getByRole('textbox').fill('See the lesion.');
  await chooseOption(page, 'Conclusion', 'Advice');
  await expectNoAxeViolations(page);
  await findButton(page, 'Send').click();

  const requesterPage = await openApp('emergency');
  await findRequestRow(requesterPage).click();
  await expect(findText(requesterPage, 'Scan viewed')).toBeVisible();
  await findButton(requesterPage, /Key image, slice 3/).click();
  const requesterViewer = findViewer(requesterPage);
  await expect(findText(requesterViewer, '200 mm')).toBeVisible();
  await expect(requesterViewer.locator('#counter')).toHaveText('3 / 3');
  expect(await readCenterGrey(requesterViewer)).toBe(129);
});
