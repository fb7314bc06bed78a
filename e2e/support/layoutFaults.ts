/** Runs in the page. Lists controls and text inside `root` that a user could not see or hit. */
function collectLayoutFaults(root, scale) {
  const TOLERANCE = 1;
  const MIN_TOUCH_SIZE = 44 * scale;
  const faults = [];

  const getName = (element) => `"${element.getAttribute('aria-label') ?? element.textContent}"`;

  function intersectBoxes(first, second) {
    const left = Math.max(first.left, second.left);
    const top = Math.max(first.top, second.top);
    const width = Math.max(0, Math.min(first.right, second.right) - left);
    const height = Math.max(0, Math.min(first.bottom, second.bottom) - top);
    return new DOMRect(left, top, width, height);
  }

  function isScrollView(element) {
    const { overflowX, overflowY } = getComputedStyle(element);
    return [overflowX, overflowY].some((overflow) => ['auto', 'scroll'].includes(overflow));
  }

  /** The part of the element that is scrolled into view and not inside a collapsed view. */
  function getScrolledBox(element) {
    let box = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent !== root; parent = parent.parentElement) {
      const isCollapsed = parent.ariaHidden === 'true' && parent.clientHeight === 0;
      if (isScrollView(parent) || isCollapsed)
        box = intersectBoxes(box, parent.getBoundingClientRect());
    }
    return box;
  }

  // An element is not checked while a backdrop that comes later in the tree covers it.
  const backdrops = [...root.querySelectorAll('[data-testid="backdrop"]')];
  function isCovered(element, box) {
    return backdrops.some((backdrop) => {
      const isAbove = element.compareDocumentPosition(backdrop) & Node.DOCUMENT_POSITION_FOLLOWING;
      return (
        isAbove && intersectBoxes(box, backdrop.getBoundingClientRect()).height > box.height / 2
      );
    });
  }

  function listVisibleItems(selector) {
    // Piano keys overlap by design, so they count as one control.
    return [
      ...root.querySelectorAll(
        `:is(${selector}):not([data-testid="piano-keys"] *, [aria-hidden=true] input)`,
      ),
    ]
      .map((element) => ({ element, box: getScrolledBox(element) }))
      .filter(({ element, box }) => box.width > 0 && box.height > 0 && !isCovered(element, box));
  }

  const controls = listVisibleItems(
    '[role=button], [role=switch], [role=slider], input, textarea, [data-testid="piano-keys"]',
  );
  const texts = listVisibleItems('[dir=auto]:not(input, textarea)');

  for (const { element, box } of [...controls, ...texts]) {
    const container = element.closest('[data-testid="section-card"], [data-testid="overlay-card"]');
    for (const boundary of [root, container ?? root]) {
      const visibleBox = intersectBoxes(box, boundary.getBoundingClientRect());
      if (visibleBox.width < box.width - TOLERANCE || visibleBox.height < box.height - TOLERANCE) {
        faults.push(`${getName(element)} extends past ${boundary.dataset.testid}`);
      }
    }
  }

  for (const { element } of texts) {
    if (element.scrollWidth > element.clientWidth + TOLERANCE)
      faults.push(`${getName(element)} is truncated`);
    if (parseFloat(getComputedStyle(element).fontSize) < 11)
      faults.push(`${getName(element)} is smaller than 11 points`);
  }

  for (const { element } of controls) {
    const { height } = element.getBoundingClientRect();
    if (height < MIN_TOUCH_SIZE - TOLERANCE)
      faults.push(`${getName(element)} is ${height} points high`);
  }

  for (const items of [controls, texts]) {
    items.forEach((first, index) => {
      for (const second of items.slice(index + 1)) {
        const { width, height } = intersectBoxes(first.box, second.box);
        if (width > TOLERANCE && height > TOLERANCE && !first.element.contains(second.element)) {
          faults.push(`${getName(first.element)} overlaps ${getName(second.element)}`);
        }
      }
    });
  }

  if (controls.length === 0) faults.push('no control is visible');
  return [...new Set(faults)];
}

/** `scale` is the factor by which a plug-in window shrinks the panel. */
export function findLayoutFaults(rootLocator, scale = 1) {
  return rootLocator.evaluate(collectLayoutFaults, scale);
}
