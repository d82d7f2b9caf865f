import { constantCase, memoize, upperFirst } from 'es-toolkit';
import { wrap } from './text';
import { edgeOf } from './views';
import { underWebRules } from './webRules';

const { Yoga } = globalThis.outside;

const SETTERS = {};
for (const name of ['flex', 'flexGrow', 'flexShrink', 'flexBasis', 'aspectRatio', 'width', 'height'].concat(
  'minWidth',
  'maxWidth',
  'minHeight',
  'maxHeight',
)) {
  const method = `set${upperFirst(name)}`;
  SETTERS[name] = (node, value) => node[method](value);
}
for (const [name, method, kind] of [
  ['alignContent', 'setAlignContent', 'ALIGN'],
  ['alignItems', 'setAlignItems', 'ALIGN'],
  ['alignSelf', 'setAlignSelf', 'ALIGN'],
  ['boxSizing', 'setBoxSizing', 'BOX_SIZING'],
  ['display', 'setDisplay', 'DISPLAY'],
  ['flexDirection', 'setFlexDirection', 'FLEX_DIRECTION'],
  ['flexWrap', 'setFlexWrap', 'WRAP'],
  ['justifyContent', 'setJustifyContent', 'JUSTIFY'],
  ['overflow', 'setOverflow', 'OVERFLOW'],
  ['position', 'setPositionType', 'POSITION_TYPE'],
]) {
  const numberOf = memoize((value) => Yoga[`${kind}_${constantCase(value.replace('nowrap', 'no-wrap'))}`]);
  SETTERS[name] = (node, value) => node[method](numberOf(value));
}
for (const name of ['', 'Top', 'Right', 'Bottom', 'Left', 'Start', 'End', 'Horizontal', 'Vertical']) {
  const edge = Yoga[`EDGE_${name.toUpperCase() || 'ALL'}`];
  SETTERS[`margin${name}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${name}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${name}Width`] = (node, value) => node.setBorder(edge, value);
  SETTERS[name.toLowerCase() || 'inset'] = (node, value) => node.setPosition(edge, value);
}
for (const [name, gutter] of Object.entries({ gap: 'ALL', rowGap: 'ROW', columnGap: 'COLUMN' })) {
  SETTERS[name] = (node, value) => node.setGap(Yoga[`GUTTER_${gutter}`], value);
}

/** Rounding to pixels may take this much from a box that was measured to fit. */
const ROUNDING = 0.51;

function linesOf({ type, props, letters }, width) {
  const scrollsAlong = type === 'TextInput' && !props.multiline;
  return wrap(letters, scrollsAlong ? Infinity : width + ROUNDING, props.numberOfLines || Infinity);
}

/** As on both phones, text that wraps takes all the width on offer, and never more than is on offer. */
function measure(view, sunk, scale) {
  const natural = Math.ceil(scale * Math.max(0, ...linesOf(view, Infinity).lines.map(({ width }) => width))) / scale;
  const heightAt = memoize((width) => linesOf(view, width).height - sunk);
  const within = (wanted, offered, mode) =>
    mode === Yoga.MEASURE_MODE_UNDEFINED
      ? wanted
      : mode === Yoga.MEASURE_MODE_EXACTLY
        ? offered
        : Math.min(wanted, offered);
  return (offeredWidth, widthMode, offeredHeight, heightMode) => {
    const width = within(natural, offeredWidth, widthMode);
    return { width, height: within(heightAt(Math.min(width, natural)), offeredHeight, heightMode) };
  };
}

function build(view, config, scale, standsOnBaseline) {
  const node = Yoga.Node.create(config);
  for (const name in view.style) if (view.style[name] != null) SETTERS[name]?.(node, view.style[name]);

  // This build of Yoga takes a leaf's bottom for its baseline, so what hangs below the baseline is passed as margin.
  const line = view.letters && standsOnBaseline && linesOf(view, Infinity).lines[0];
  const sunk = line ? line.height - line.baseline : 0;
  if (sunk) node.setMargin(Yoga.EDGE_BOTTOM, edgeOf(view.style, 'margin', 'bottom') + sunk);
  if (view.letters) node.setMeasureFunc(measure(view, sunk, scale));

  const children = view.children.map((child, index) =>
    build(child, config, scale, view.style.alignItems === 'baseline' || (standsOnBaseline && index === 0)),
  );
  children.forEach((child, index) => node.insertChild(child.node, index));
  return { view, node, sunk, children };
}

/** Moves and scales. Turned views, which are needles and marks, keep their upright boxes. */
function placeOf({ transform, transformOrigin }, layout, outer) {
  const steps = Object.assign({}, ...(Array.isArray(transform) ? transform : []));
  const { translateX = 0, translateY = 0, scale = 1 } = steps;
  const inward = transformOrigin ? 0 : (1 - scale) / 2;
  const left = outer.left + outer.zoom * (layout.x + translateX + inward * layout.width);
  const top = outer.top + outer.zoom * (layout.y + translateY + inward * layout.height);
  const zoom = outer.zoom * scale;
  return { left, top, right: left + zoom * layout.width, bottom: top + zoom * layout.height, zoom };
}

/** Each line gets its place in the box. */
function textOf(view, { width, height }) {
  const inset = (edge) => edgeOf(view.style, 'padding', edge) + edgeOf(view.style, 'border', edge);
  const room = { width: width - inset('left') - inset('right'), height: height - inset('top') - inset('bottom') };
  const text = linesOf(view, room.width);
  const share = { center: 0.5, right: 1 }[view.style.textAlign] ?? 0;
  let y = inset('top') + (view.type === 'TextInput' && !view.props.multiline ? (room.height - text.height) / 2 : 0);
  const lines = text.lines.map((line) => {
    y += line.height;
    return { ...line, x: inset('left') + share * (room.width - line.width), y: y - line.height + line.baseline };
  });
  return { ...text, lines, room };
}

function read({ view, node, sunk, children }, parent) {
  const { left: x, top: y, width, height } = node.getComputedLayout();
  const layout = { x, y, width: width || 0, height: (height || 0) + sunk };
  const place = placeOf(view.style, layout, parent?.place ?? { left: 0, top: 0, zoom: 1 });
  const box = { ...view, parent, layout, place, text: view.letters && textOf(view, layout) };
  box.children = children.map((child) => read(child, box));
  return box;
}

function layOut(root, { width, height, scale }, errata) {
  const config = Yoga.Config.create();
  config.setErrata(errata);
  config.setPointScaleFactor(scale);
  const built = build(root, config, scale, false);
  built.node.calculateLayout(width, height, Yoga.DIRECTION_LTR);
  const box = read(built);
  built.node.freeRecursive();
  config.free();
  return box;
}

/** Gives each view its `layout` in its parent, as `onLayout` does, and its `place` in the window. */
export const onPhone = (root, window) => layOut(root, window, Yoga.ERRATA_ALL);
export const inBrowser = (root, window) => layOut(underWebRules(root), window, Yoga.ERRATA_NONE);

/** A box and all inside it, in the order that they are drawn. */
export const allIn = (box) => [box, ...box.children.flatMap(allIn)];

/** From its parent outwards. */
export const around = ({ parent }) => (parent ? [parent, ...around(parent)] : []);
