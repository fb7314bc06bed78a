import { getDevToolsSession } from './preview';

/** Returns the page point at fractions `xRatio` and `yRatio` of the locator's box. */
export async function getPoint(locator, xRatio = 0.5, yRatio = 0.5) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * xRatio, y: y + height * yRatio };
}

/** Real multi-touch input. `press` returns a finger that moves and lifts independently. */
export async function createTouchscreen(page) {
  const session = await getDevToolsSession(page);
  const pointsById = new Map();
  let nextId = 0;

  function dispatchTouchEvent(type, touchPoints = [...pointsById.values()]) {
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async function press(startPoint) {
    const id = nextId++;
    pointsById.set(id, { id, ...startPoint });
    await dispatchTouchEvent('touchStart');
    return {
      async moveTo(target, stepCount = 1) {
        const origin = pointsById.get(id);
        for (let step = 1; step <= stepCount; step++) {
          const ratio = step / stepCount;
          pointsById.set(id, {
            id,
            x: origin.x + (target.x - origin.x) * ratio,
            y: origin.y + (target.y - origin.y) * ratio,
          });
          await dispatchTouchEvent('touchMove');
        }
      },
      async release() {
        const point = pointsById.get(id);
        pointsById.delete(id);
        await dispatchTouchEvent('touchEnd', [point]);
      },
    };
  }

  async function drag(startPoint, endPoint, stepCount = 8) {
    const finger = await press(startPoint);
    await finger.moveTo(endPoint, stepCount);
    await finger.release();
  }

  async function cancelAll() {
    pointsById.clear();
    await dispatchTouchEvent('touchCancel');
  }

  return { press, drag, cancelAll };
}
