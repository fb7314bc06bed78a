import { act, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import {
  Align,
  Display,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  loadYoga,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

import { measureText } from './measureText';

const MAX_PASS_COUNT = 10;
const PIXELS_PER_POINT = 2;
const SWITCH_SIZE = { width: 63, height: 31 };

let Yoga;
let config;

export async function initializeYoga() {
  Yoga = await loadYoga();
  config = Yoga.Config.create();
  // Fabric's default, set in YogaLayoutableShadowNode::layoutTree.
  config.setErrata(Errata.All);
  config.setPointScaleFactor(PIXELS_PER_POINT);
}

const EDGE_NAMES = ['Left', 'Top', 'Right', 'Bottom', 'Start', 'End'];
const EDGE_SUFFIXES = ['', 'Horizontal', 'Vertical', ...EDGE_NAMES];

/** Converts a style keyword such as "flex-start" to the member `FlexStart` of `yogaEnum`. */
function parseKeyword(yogaEnum, keyword) {
  const lowercaseName = keyword.replace('-', '');
  const name = Object.keys(yogaEnum).find((key) => key.toLowerCase() === lowercaseName);
  if (!name) throw new Error(`The style keyword "${keyword}" has no Yoga equivalent`);
  return yogaEnum[name];
}

const STYLE_SETTERS = {
  width: (node, value) => node.setWidth(value),
  height: (node, value) => node.setHeight(value),
  minWidth: (node, value) => node.setMinWidth(value),
  minHeight: (node, value) => node.setMinHeight(value),
  maxWidth: (node, value) => node.setMaxWidth(value),
  maxHeight: (node, value) => node.setMaxHeight(value),
  aspectRatio: (node, value) => node.setAspectRatio(value),
  flex: (node, value) => node.setFlex(value),
  flexBasis: (node, value) => node.setFlexBasis(value),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
  alignContent: (node, value) => node.setAlignContent(parseKeyword(Align, value)),
  alignItems: (node, value) => node.setAlignItems(parseKeyword(Align, value)),
  alignSelf: (node, value) => node.setAlignSelf(parseKeyword(Align, value)),
  display: (node, value) => node.setDisplay(parseKeyword(Display, value)),
  flexDirection: (node, value) => node.setFlexDirection(parseKeyword(FlexDirection, value)),
  flexWrap: (node, value) => node.setFlexWrap(parseKeyword(Wrap, value)),
  justifyContent: (node, value) => node.setJustifyContent(parseKeyword(Justify, value)),
  overflow: (node, value) => node.setOverflow(parseKeyword(Overflow, value)),
  position: (node, value) => node.setPositionType(parseKeyword(PositionType, value)),
};

for (const name of EDGE_NAMES) {
  STYLE_SETTERS[name.toLowerCase()] = (node, value) => node.setPosition(Edge[name], value);
}

for (const suffix of EDGE_SUFFIXES) {
  const edge = Edge[suffix || 'All'];
  STYLE_SETTERS[`margin${suffix}`] = (node, value) => node.setMargin(edge, value);
  STYLE_SETTERS[`padding${suffix}`] = (node, value) => node.setPadding(edge, value);
  STYLE_SETTERS[`border${suffix}Width`] = (node, value) => node.setBorder(edge, value);
}

/** Copies the layout properties of a flattened React Native `style` to a Yoga `node`. */
function applyStyle(node, style) {
  for (const [property, value] of Object.entries(style)) {
    if (value !== undefined) STYLE_SETTERS[property]?.(node, value);
  }
}

function getScrollDirection({ props }) {
  return props.horizontal ? 'row' : 'column';
}

/** Returns the styles that Jest's mocks of `ScrollView` and `Switch` omit. */
function getNativeStyle(element, parent) {
  if (element.type === 'RCTScrollView') {
    const flexDirection = getScrollDirection(element);
    return { flexGrow: 1, flexShrink: 1, flexDirection, overflow: 'scroll' };
  }
  if (parent?.type === 'RCTScrollView') {
    return [{ flexDirection: getScrollDirection(parent) }, parent.props.contentContainerStyle];
  }
  return element.type === 'RCTSwitch' ? SWITCH_SIZE : {};
}

function getTextContent({ type, props, children }, style) {
  const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = props;
  const fontScale = allowFontScaling ? PixelRatio.getFontScale() : 1;
  const isInput = type === 'TextInput';
  return {
    text: isInput ? (props.value ?? '') : (children ?? []).join(''),
    style,
    fontMultiplier: Math.min(fontScale, maxFontSizeMultiplier),
    maxLineCount: isInput && !props.multiline ? 1 : (props.numberOfLines ?? Infinity),
  };
}

/** Follows RCTTextLayoutManager: wrapped text takes the full width, and both limits clamp the size. */
function createMeasureFunction(textContent) {
  return (widthLimit, widthMode, heightLimit, heightMode) => {
    const maxWidth = widthMode === MeasureMode.Undefined ? Infinity : widthLimit;
    const maxHeight = heightMode === MeasureMode.Undefined ? Infinity : heightLimit;
    const { lineHeight, lineCount } = measureText(textContent, maxWidth);
    return {
      width: Math.min(measureText(textContent, Infinity).width, maxWidth),
      height: Math.min(Math.min(lineCount, textContent.maxLineCount) * lineHeight, maxHeight),
    };
  };
}

/** Creates the Yoga nodes of a host `element` and its descendants, and lists them parents first. */
function createViews(element, parent) {
  const { type, props, children } = element;
  const style = StyleSheet.flatten([getNativeStyle(element, parent), props.style]);
  const node = Yoga.Node.create(config);
  applyStyle(node, style);
  parent?.node.insertChild(node, parent.node.getChildCount());
  const view = { type, props, style, parent, node };

  if (type === 'Text' || type === 'TextInput') {
    view.textContent = getTextContent(element, style);
    node.setMeasureFunc(createMeasureFunction(view.textContent));
    return [view];
  }
  const isCoveredScreen = type === 'RNSScreen' && props['aria-hidden'];
  if (isCoveredScreen || type === 'RNSVGSvgView' || !children) return [view];
  return [view, ...children.flatMap((child) => createViews(child, view))];
}

function calculateLayout(windowSize) {
  const views = createViews(screen.toJSON());
  const rootNode = views[0].node;
  rootNode.calculateLayout(windowSize.width, windowSize.height);
  for (const view of views) {
    const { left, top, width, height } = view.node.getComputedLayout();
    const origin = view.parent?.frame ?? { x: 0, y: 0 };
    view.layout = { x: left, y: top, width, height };
    view.frame = { x: origin.x + left, y: origin.y + top, width, height };
    view.contentWidth =
      width - view.node.getComputedPadding(Edge.Left) - view.node.getComputedPadding(Edge.Right);
  }
  rootNode.freeRecursive();
  return views;
}

/**
 * Lays the rendered tree out and calls its `onLayout` handlers until their layouts stop changing.
 * Returns every host view with its `frame` in window coordinates. Transforms are not applied.
 */
export function layOutScreen(windowSize) {
  let reportedLayouts;
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const views = calculateLayout(windowSize);
    const observers = views.filter(({ props }) => props.onLayout);
    const layouts = JSON.stringify(observers.map(({ layout }) => layout));
    if (layouts === reportedLayouts) return views;
    reportedLayouts = layouts;
    act(() => {
      for (const { props, layout } of observers) {
        props.onLayout({ nativeEvent: { layout }, persist() {} });
      }
    });
  }
  throw new Error(`The layout is still changing after ${MAX_PASS_COUNT} passes`);
}
