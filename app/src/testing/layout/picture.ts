import { edgeOf } from './views';

const GAP = 24;
const FAULT = '#FF00FF';
const SHAPES = {
  RNSVGPath: ['path', 'd'],
  RNSVGRect: ['rect', 'x', 'y', 'width', 'height', 'rx'],
  RNSVGCircle: ['circle', 'cx', 'cy', 'r'],
  RNSVGEllipse: ['ellipse', 'cx', 'cy', 'rx', 'ry'],
  RNSVGLine: ['line', 'x1', 'y1', 'x2', 'y2'],
  RNSVGGroup: ['g'],
};

function tag(name, attributes, ...content) {
  const given = Object.entries(attributes).filter(([, value]) => value != null);
  return `<${name} ${given.map(([key, value]) => `${key}="${value}"`).join(' ')}>${content.flat().join('')}</${name}>`;
}

const paintOf = (brush) =>
  brush?.payload == null ? 'none' : `#${(brush.payload & 0xffffff).toString(16).padStart(6, '0')}`;

/** Shapes only: the lettering of charts and dials is not Yoga's to place. */
function shape({ type, props, children }) {
  if (!SHAPES[type]) return '';
  const [name, ...sizes] = SHAPES[type];
  const look = {
    fill: paintOf(props.fill),
    stroke: paintOf(props.stroke),
    'stroke-width': props.strokeWidth,
    'fill-opacity': props.fillOpacity,
    opacity: props.opacity,
    transform: props.matrix && `matrix(${props.matrix})`,
  };
  return tag(name, { ...Object.fromEntries(sizes.map((size) => [size, props[size]])), ...look }, children.map(shape));
}

function lettering({ x, y, letters }) {
  let left = x;
  return letters.map(({ letter, face, width }) => {
    const transform = `translate(${(left += width) - width} ${y}) scale(${face.size / 1000})`;
    return tag('path', { d: face.font.outline(letter), fill: face.colour, transform });
  });
}

function ground({ style, layout: { width, height } }) {
  const { backgroundColor: fill = 'none', borderColor: stroke, borderRadius: rx, borderWidth = 0 } = style;
  const rules = Object.entries({ top: 0, bottom: height })
    .filter(([edge]) => edgeOf(style, 'border', edge) > borderWidth)
    .map(([, y]) => tag('path', { d: `M0 ${y}h${width}`, stroke }));
  return tag('rect', { width, height, rx, fill, stroke, 'stroke-width': borderWidth }) + rules.join('');
}

function draw(box, faulty) {
  const { style, props, layout, place, parent } = box;
  const { width, height } = layout;
  const outer = parent?.place ?? place;
  const { rotate = 0 } = Object.assign({}, ...(Array.isArray(style.transform) ? style.transform : []));
  const transform =
    `translate(${(place.left - outer.left) / outer.zoom} ${(place.top - outer.top) / outer.zoom}) ` +
    `scale(${place.zoom / outer.zoom}) rotate(${parseFloat(rotate)} ${width / 2} ${height / 2})`;
  const content = [
    ...(box.isDrawing ? box.host.children.map(shape) : []),
    ...(box.text?.lines.flatMap(lettering) ?? []),
    ...box.children.map((child) => draw(child, faulty)),
  ];
  const viewBox = props.vbWidth && [props.minX, props.minY, props.vbWidth, props.vbHeight].join(' ');
  const clips = box.isDrawing || box.text || (style.overflow ?? 'visible') !== 'visible' || !parent;
  const edge = { d: `M0 0h${width}v${height}H0z`, fill: 'none' };
  return tag(
    'g',
    { transform, opacity: style.opacity },
    ground(box),
    clips ? tag('svg', { width, height, viewBox }, content) : content,
    props.onResponderRelease ? tag('path', { ...edge, stroke: '#FFFFFF', opacity: 0.2, 'stroke-dasharray': 2 }) : '',
    faulty.has(box) ? tag('path', { ...edge, stroke: FAULT, 'stroke-width': 2 }) : '',
  );
}

/** Targets are dotted, the unsafe edges grey and faults magenta. It reads the live tree, so it cannot be put off. */
export function drawWindow({ name, width, height, insets }, phone, faults) {
  const safe = `M${insets.left} ${insets.top}V${height - insets.bottom}H${width - insets.right}V${insets.top}z`;
  return [
    tag('text', { y: -8, 'font-family': 'sans-serif', 'font-size': 13 }, name),
    draw(phone, new Set(faults.map(({ box }) => box))),
    tag('path', { d: `M0 0H${width}V${height}H0z${safe}`, fill: '#888888', opacity: 0.4 }),
  ];
}

/** An SVG of the windows side by side. */
export function pictureOf(looks) {
  let left = GAP;
  const windows = looks.map(({ window, drawing }) => {
    const transform = `translate(${left} ${GAP})`;
    left += window.width + GAP;
    return tag('g', { transform }, drawing);
  });
  const size = { width: left, height: 2 * GAP + Math.max(...looks.map(({ window }) => window.height)) };
  return tag(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', ...size },
    tag('rect', { ...size, fill: '#DDDDDD' }),
    windows,
  );
}
