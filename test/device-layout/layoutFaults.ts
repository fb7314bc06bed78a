import { measureText } from './measureText';

const TOLERANCE = 1;
/** The narrowest control is one of 16 partial bars in the smallest plug-in window. */
const MIN_CONTROL_SIZE = 8;
const CONTROL_ROLES = ['button', 'switch', 'adjustable'];
const AXES = [
  { position: 'x', length: 'width', margin: 'marginHorizontal', flexDirection: 'row' },
  { position: 'y', length: 'height', margin: 'marginVertical', flexDirection: 'column' },
];

function listAncestors({ parent }) {
  return parent ? [parent, ...listAncestors(parent)] : [];
}

function describeView({ type, props, textContent, frame }) {
  const name = props.accessibilityLabel ?? textContent?.text ?? props.testID ?? type;
  return `"${name}" (${frame.width}×${frame.height})`;
}

function isControl({ type, props }) {
  // The system switch only shows the state of its row.
  if (type === 'RCTSwitch') return false;
  return type === 'TextInput' || CONTROL_ROLES.includes(props.accessibilityRole);
}

/** Excludes a negative margin, which is the invisible overhang of a touch target. */
function getVisibleRange({ frame, style }, axis) {
  const overhang = style[axis.margin] < 0 ? -style[axis.margin] : 0;
  const start = frame[axis.position];
  return { start: start + overhang, end: start + frame[axis.length] - overhang };
}

function measureOverlap(firstView, secondView, axis) {
  const first = getVisibleRange(firstView, axis);
  const second = getVisibleRange(secondView, axis);
  return Math.min(first.end, second.end) - Math.max(first.start, second.start);
}

/** Returns the card, button or window that `view` extends past along `axis`, if any. */
function findExceededContainer(view, axis) {
  const { start, end } = getVisibleRange(view, axis);
  for (let ancestor = view.parent; ancestor; ancestor = ancestor.parent) {
    const { flexDirection, backgroundColor, transform } = ancestor.style;
    if (ancestor.type === 'RCTScrollView' && flexDirection === axis.flexDirection) break;
    if (!backgroundColor && !transform) continue;
    if (measureOverlap(view, ancestor, axis) < end - start - TOLERANCE) return ancestor;
    // The scaled safe area and a translated sheet each have their own coordinate space.
    if (transform) break;
  }
  return undefined;
}

/** Text that Dynamic Type has enlarged may end in an ellipsis at its `numberOfLines`. */
function isTruncated({ textContent, contentWidth, frame }) {
  const { width, lineHeight, lineCount } = measureText(textContent, contentWidth);
  const { fontMultiplier, maxLineCount } = textContent;
  const height = lineHeight * (fontMultiplier > 1 ? Math.min(lineCount, maxLineCount) : lineCount);
  return width > contentWidth + TOLERANCE || height > frame.height + TOLERANCE;
}

function findViewFaults(view) {
  const minSize = isControl(view) ? MIN_CONTROL_SIZE : TOLERANCE;
  if (view.frame.width < minSize || view.frame.height < minSize) {
    return [`${describeView(view)} is collapsed`];
  }
  if (view.type === 'Text' && isTruncated(view)) return [`${describeView(view)} is truncated`];
  return AXES.flatMap((axis) => findExceededContainer(view, axis) ?? []).map(
    (container) => `${describeView(view)} extends past ${describeView(container)}`,
  );
}

/** A layer is an overlay, a dialog or scrolled content. Views in different layers may overlap. */
function getLayer(view) {
  return listAncestors(view).find(
    ({ type, props }) => type === 'RCTScrollView' || props.onAccessibilityEscape,
  );
}

function findOverlapFaults(views) {
  return views.flatMap((first, index) =>
    views
      .slice(index + 1)
      .filter((second) => AXES.every((axis) => measureOverlap(first, second, axis) > TOLERANCE))
      .filter((second) => getLayer(first) === getLayer(second))
      .map((second) => `${describeView(first)} overlaps ${describeView(second)}`),
  );
}

/** Piano keys overlap by design, and `height: 0` hides the panel behind an expanded keyboard. */
function isExempt({ parent }) {
  if (!parent) return false;
  return parent.props.testID === 'piano-keys' || parent.style.height === 0 || isExempt(parent);
}

/** Lists the controls, texts, graphs and lists among `allViews` that a user could not see or hit. */
export function findLayoutFaults(allViews) {
  const views = allViews.filter((view) => !isExempt(view));
  const controls = views.filter(isControl);
  const texts = views.filter(({ type, textContent }) => type === 'Text' && textContent.text);
  const areas = views.filter(({ type, props }) => type === 'RCTScrollView' || props.onLayout);
  return [
    ...[...controls, ...texts, ...areas].flatMap(findViewFaults),
    ...findOverlapFaults(controls),
    ...findOverlapFaults(texts),
  ];
}
