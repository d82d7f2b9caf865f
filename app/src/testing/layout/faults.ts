import { compact, difference, takeWhile, uniq } from 'es-toolkit';
import { allIn, around } from './boxes';
import { spell } from './text';

const LEAST_TARGET = 44;
const SLACK = 1;
/** A longer word is an address or a key, which may break anywhere. */
const LONGEST_WORD = 20;
const FEWEST_LETTERS = 6;
const SAME_WITHIN = 2;
/** Lucide draws on a grid of this size, and leaves its edge blank. */
const ICON_GRID = { size: 24, edge: 2 };

const widthOf = ({ left, right }) => right - left;
const heightOf = ({ top, bottom }) => bottom - top;
const sizeOf = (rect) => `${Math.round(widthOf(rect))} × ${Math.round(heightOf(rect))}`;
const common = (one, other) => ({
  left: Math.max(one.left, other.left),
  top: Math.max(one.top, other.top),
  right: Math.min(one.right, other.right),
  bottom: Math.min(one.bottom, other.bottom),
});
const overhang = (inner, outer) =>
  Math.max(outer.left - inner.left, inner.right - outer.right, outer.top - inner.top, inner.bottom - outer.bottom);

const isWords = (box) => box.type === 'Text' && spell(box.letters).trim() !== '';
const isIcon = ({ isDrawing, props }) => isDrawing && props.vbWidth === ICON_GRID.size;
const isRead = (box) => isWords(box) || isIcon(box);
const pointerEventsOf = ({ props, style }) => style.pointerEvents ?? props.pointerEvents;
/** Fields and controls. A gauge on the dash is a group, not a control, and is as large as its screen makes it. */
const isTarget = (box) =>
  (box.type === 'TextInput' || (box.props.onResponderRelease && box.props.role !== 'group')) &&
  pointerEventsOf(box) !== 'none' &&
  !around(box).some((outer) => ['none', 'box-only'].includes(pointerEventsOf(outer)));
const isPainted = ({ style }) =>
  (style.backgroundColor ?? 'transparent') !== 'transparent' ||
  (style.borderWidth > 0 && style.borderColor !== 'transparent');

/** From the top of the first line's capitals to the last baseline. */
function lettersInk({ text: { lines }, place: { left, top, zoom } }) {
  return {
    left: left + zoom * Math.min(...lines.map(({ x }) => x)),
    right: left + zoom * Math.max(...lines.map(({ x, width }) => x + width)),
    top: top + zoom * (lines[0].y - 0.67 * lines[0].size),
    bottom: top + zoom * lines.at(-1).y,
  };
}

function iconInk({ place }) {
  const edge = (widthOf(place) * ICON_GRID.edge) / ICON_GRID.size;
  return { left: place.left + edge, top: place.top + edge, right: place.right - edge, bottom: place.bottom - edge };
}

const inkOf = (box) => (isWords(box) ? lettersInk(box) : isIcon(box) ? iconInk(box) : box.place);

function noRoomForText({ letters, text: { lines, splitWords, isCut, height, room } }) {
  const split = splitWords.find((word) => word.length <= LONGEST_WORD);
  if (split) return `has no room for the word “${split}” in a width of ${Math.round(room.width)}`;
  if (lines.at(-1).y > room.height + SLACK && height > room.height + SLACK)
    return `has no room: it needs a height of ${Math.round(height)}, and has ${Math.round(room.height)}`;
  const shown = lines.map((line) => spell(line.letters)).join(' ');
  const isFigure = !/\p{L}{3}/u.test(spell(letters));
  if (isCut && (isFigure || shown.length <= FEWEST_LETTERS)) return `has no room: it is cut to “${shown}”`;
}

function reachOf({ scrolls, place, children: [content] }) {
  const far = scrolls === 'down' ? 'bottom' : 'right';
  return { ...place, [far]: Math.max(place[far], content.place[far]) };
}

/** Content must lie in every card and clipping view around it, as far out as a scroll that reaches it. */
function outOfReach(box, safeArea) {
  const rect = inkOf(box);
  const by = (outer) => Math.round(overhang(rect, outer));
  let isPlaced = box.style.position === 'absolute';
  for (const outer of around(box)) {
    if (outer.scrolls) {
      const beyond = by(reachOf(outer));
      return beyond > SLACK && `lies ${beyond} beyond what scrolls`;
    }
    if (by(outer.place) > SLACK) {
      if (outer.style.overflow === 'hidden') return `is cut off by ${by(outer.place)}`;
      if (isPainted(outer) && !isPlaced && outer.parent?.parent) return `sticks out of its panel by ${by(outer.place)}`;
    }
    isPlaced ||= outer.style.position === 'absolute';
  }
  return by(safeArea) > SLACK && `lies ${by(safeArea)} off the screen’s safe area`;
}

function smallTarget(box, safeArea) {
  const { hitSlop = 0 } = box.props;
  const slop = (edge) => (typeof hitSlop === 'number' ? hitSlop : (hitSlop[edge] ?? 0));
  const { left, top, right, bottom } = box.place;
  let reach = {
    left: left - slop('left'),
    top: top - slop('top'),
    right: right + slop('right'),
    bottom: bottom + slop('bottom'),
  };
  const scroll = around(box).find(({ scrolls }) => scrolls);
  reach = common(reach, scroll ? reachOf(scroll) : safeArea);
  for (const each of takeWhile([box, ...around(box)], ({ scrolls }) => !scrolls)) {
    if (each.style.overflow === 'hidden') reach = common(reach, each.place);
    // A later view takes the touch before an earlier one's slop does.
    const siblings = each.style.zIndex ? [] : (each.parent?.children ?? []);
    for (const { place } of siblings.slice(siblings.indexOf(each) + 1)) {
      if (place.top >= bottom - SLACK) reach.bottom = Math.min(reach.bottom, Math.max(bottom, place.top));
      if (place.left >= right - SLACK) reach.right = Math.min(reach.right, Math.max(right, place.left));
    }
  }
  return Math.min(widthOf(reach), heightOf(reach)) < LEAST_TARGET - 0.5 && `is a target of only ${sizeOf(reach)}`;
}

/** A scroll must show a finger's worth, and so must a part of the screen that sizes its own content. */
function squeezed({ scrolls, props, layout, children, place }) {
  const size = scrolls === 'across' ? 'width' : 'height';
  const isSqueezed = scrolls
    ? layout[size] < Math.min(LEAST_TARGET, children[0].layout[size]) - SLACK
    : props.onLayout && props.role && Math.min(layout.width, layout.height) < LEAST_TARGET / 2;
  return isSqueezed && `is squeezed to ${sizeOf(place)}`;
}

/** Text and icons must not run into each other or under a panel. Only what floats on its own ground may cover them. */
function collisions(boxes) {
  const drawn = boxes
    .filter((box) => isRead(box) || isPainted(box))
    .map((box) => ({ box, outers: around(box), rect: inkOf(box) }));
  const seenBeside = ({ rect, outers }, other) =>
    outers
      .filter((outer) => (outer.style.overflow ?? 'visible') !== 'visible' && !other.outers.includes(outer))
      .reduce((seen, { place }) => common(seen, place), rect);
  const meet = (one, other) => Math.min(widthOf(common(one, other)), heightOf(common(one, other))) > SLACK;
  function floatsOver(upper, lower) {
    const own = difference([upper.box, ...upper.outers], lower.outers);
    return own.slice(0, own.findLastIndex(({ style }) => style.position === 'absolute') + 1).some(isPainted);
  }

  return drawn.flatMap((lower, index) => {
    const covers = (upper) =>
      meet(upper.rect, lower.rect) &&
      meet(seenBeside(upper, lower), seenBeside(lower, upper)) &&
      !floatsOver(upper, lower);
    const upper = isRead(lower.box) && drawn.slice(index + 1).find(covers);
    return upper ? { box: lower.box, problem: `runs into ${nameOf(upper.box)}` } : [];
  });
}

/** The outermost boxes whose size a browser would give otherwise. Those inside them follow from that. */
function differences(box, twin) {
  const differs = (size) => Math.abs(box.layout[size] - twin.layout[size]) > SAME_WITHIN;
  if (differs('width') || differs('height'))
    return [{ box, problem: `is ${sizeOf(box.place)} on a phone, but ${sizeOf(twin.place)} by the web’s rules` }];
  return box.children.flatMap((child, index) => differences(child, twin.children[index]));
}

const PLUMBING = /^(View|Text|Stack|Row|Pressable|Touch|Caption|ScrollView|Panel|Virtualized|Cell|_|Animated|RN)/;

/** Its words, and the components that drew it. */
function nameOf(box) {
  const words = allIn(box).find(isWords);
  const label = (box.props['aria-label'] ?? box.props.accessibilityLabel ?? (words && spell(words.letters)))?.slice(
    0,
    40,
  );
  const owners = [];
  for (let fiber = box.host?.unstable_fiber; fiber; fiber = fiber._debugOwner) owners.push(fiber.type?.name);
  const ours = uniq(compact(owners)).filter((name) => !PLUMBING.test(name));
  return `${label ? `“${label}”` : isIcon(box) ? 'An icon' : 'A view'} (${ours.slice(0, 2).join(' in ')})`;
}

const isSheet = ({ props }) => props.role === 'dialog';

/** What is wrong with the uppermost sheet or, with none open, the whole window. */
export function faultsOf(phone, web, { width, height, insets }) {
  const safeArea = { left: insets.left, top: insets.top, right: width - insets.right, bottom: height - insets.bottom };
  const all = allIn(phone);
  const top = Math.max(0, all.findLastIndex(isSheet));
  const boxes = allIn(all[top]);
  const ofEach = boxes.flatMap((box) => {
    const [hasWords, isPressed] = [isWords(box), isTarget(box)];
    const problems = [
      hasWords && noRoomForText(box),
      (isRead(box) || box.scrolls || (isPressed && isPainted(box))) && outOfReach(box, safeArea),
      isPressed && smallTarget(box, safeArea),
      squeezed(box),
    ];
    return compact(problems).map((problem) => ({ box, problem }));
  });
  return [...ofEach, ...collisions(boxes), ...differences(all[top], allIn(web)[top])].map(({ box, problem }) => ({
    box,
    words: `${nameOf(box)} ${problem}`,
  }));
}
