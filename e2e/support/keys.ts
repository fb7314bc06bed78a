import { getPoint } from './touch';

/** A page point on the key named `name`, such as "C4"; `yRatio` is a fraction of its length. */
export function getKeyPoint(page, name, yRatio = 0.9) {
  return getPoint(page.getByLabel(name, { exact: true }), 0.5, yRatio);
}
