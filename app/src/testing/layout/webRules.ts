import { longestWord } from './text';

const isRow = (style) => style.flexDirection?.startsWith('row');

/** Whether its parent settles each of a view's sizes, or else its content does. */
function givenSizes(style, parent, ofParent) {
  const isSet = (size) => typeof style[size] === 'number' || (style[size]?.endsWith('%') && ofParent[size]);
  if (style.position === 'absolute') {
    const spans = (...edges) => edges.every((edge) => (style[edge] ?? style.inset) !== undefined);
    return { width: 'width' in style || spans('left', 'right'), height: 'height' in style || spans('top', 'bottom') };
  }
  const [along, across] = isRow(parent) ? ['width', 'height'] : ['height', 'width'];
  const grows = (style.flexGrow ?? style.flex) > 0;
  const stretches = (style.alignSelf ?? parent.alignItems ?? 'stretch') === 'stretch';
  return {
    [along]: isSet(along) || (grows && ofParent[along]),
    [across]: isSet(across) || (stretches && ofParent[across]),
  };
}

/**
 * Restyles views so that Yoga, without its errata, does as a browser does. There `flex` also shrinks, a parent with no
 * size of its own makes room for a flexing child's content, and text in a row shrinks as far as its longest word.
 */
export function underWebRules(view, parent = {}, ofParent = {}) {
  const { flex, ...style } = view.style;
  if (flex > 0) {
    style.flexGrow ??= flex;
    style.flexShrink ??= 1;
    style.flexBasis ??= ofParent[isRow(parent) ? 'width' : 'height'] ? 0 : 'auto';
  }
  if (view.type === 'Text' && isRow(parent)) {
    style.flexShrink ??= 1;
    if (!(view.props.numberOfLines || style.flexGrow || style.width || style.maxWidth))
      style.minWidth ??= longestWord(view.letters);
  }
  // Yoga drops the basis of a lone child that both grows and shrinks, so its row never wraps. A browser keeps it.
  if (isRow(parent) && parent.flexWrap === 'wrap' && style.flexGrow && style.flexShrink) {
    style.flexShrink = 0;
    style.maxWidth ??= '100%';
  }
  if (view.props.numberOfLines) style.maxWidth ??= '100%';
  const sizes = givenSizes(style, parent, ofParent);
  return { ...view, style, children: view.children.map((child) => underWebRules(child, style, sizes)) };
}
