import type { FrameLocator, Locator, Page } from '@playwright/test';

export function findViewer(page: Page) {
  return page.frameLocator('iframe[src$="/pages/viewer/"]');
}

export function waitForAllSlices(viewer: FrameLocator, timeout?: number) {
  return viewer.locator('#progress[aria-valuenow="100"]').waitFor({ timeout });
}

export function readCenterGrey(viewer: FrameLocator) {
  return viewer
    .locator('#image')
    .evaluate(
      (canvas: HTMLCanvasElement) =>
        canvas.getContext('2d')?.getImageData(canvas.width / 2, canvas.height / 2, 1, 1).data[0],
    );
}

async function getBox(target: Locator) {
  const box = await target.boundingBox();
  if (!box) throw new Error('The target of the gesture is not visible');
  return box;
}

/** Drags along the middle of `target`. `from` and `to` are fractions of its width. */
export async function dragAcross(
  target: Locator,
  { from, to, stepCount = 3 }: { from: number; to: number; stepCount?: number },
  afterStep?: () => Promise<void>,
) {
  const { mouse } = target.page();
  const { x, y, width, height } = await getBox(target);
  for (let step = 0; step <= stepCount; step++) {
    await mouse.move(x + width * (from + ((to - from) * step) / stepCount), y + height / 2);
    if (step === 0) await mouse.down();
    await afterStep?.();
  }
  await mouse.up();
}

/** Doubles the distance between two fingers at the centre of `target`. */
export async function pinchOut(target: Locator) {
  const session = await target.page().context().newCDPSession(target.page());
  const { x, y, width, height } = await getBox(target);
  const placeFingers = (offset: number) =>
    [-offset, offset].map((dx, id) => ({ id, x: x + width / 2 + dx, y: y + height / 2 }));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: placeFingers(40),
  });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchMove',
    touchPoints: placeFingers(80),
  });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
