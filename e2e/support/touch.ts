import type { Locator, Page } from '@playwright/test';

import { getDevToolsSession } from './preview';

export interface PagePoint {
  x: number;
  y: number;
}

type TouchEventType = 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel';

/** Returns the page point at fractions `xRatio` and `yRatio` of the locator's box. */
export async function getPoint(locator: Locator, xRatio = 0.5, yRatio = 0.5): Promise<PagePoint> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator ${locator.toString()} is not visible`);
  return { x: box.x + box.width * xRatio, y: box.y + box.height * yRatio };
}

/** Real multi-touch input. `press` returns a finger that moves and lifts independently. */
export async function createTouchscreen(page: Page) {
  const session = await getDevToolsSession(page);
  const activePoints = new Set<PagePoint>();
  let nextId = 0;

  function dispatchTouchEvent(type: TouchEventType, touchPoints = [...activePoints]) {
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async function press(startPoint: PagePoint) {
    const point = { id: nextId++, ...startPoint };
    activePoints.add(point);
    await dispatchTouchEvent('touchStart');
    return {
      async moveTo(target: PagePoint, stepCount = 1) {
        const origin = { ...point };
        for (let step = 1; step <= stepCount; step++) {
          point.x = origin.x + ((target.x - origin.x) * step) / stepCount;
          point.y = origin.y + ((target.y - origin.y) * step) / stepCount;
          await dispatchTouchEvent('touchMove');
        }
      },
      async release() {
        activePoints.delete(point);
        await dispatchTouchEvent('touchEnd', [point]);
      },
    };
  }

  async function drag(startPoint: PagePoint, endPoint: PagePoint, stepCount = 8) {
    const finger = await press(startPoint);
    await finger.moveTo(endPoint, stepCount);
    await finger.release();
  }

  async function cancelAll() {
    activePoints.clear();
    await dispatchTouchEvent('touchCancel');
  }

  return { press, drag, cancelAll };
}
