import { StyleSheet } from 'react-native';
import { lettersOf } from './text';

const EDGES = { top: 'Top', right: 'Right', bottom: 'Bottom', left: 'Left' };

/** The padding, margin or border that a style gives one edge. */
export function edgeOf(style, kind, edge) {
  if (kind === 'border') return style[`border${EDGES[edge]}Width`] ?? style.borderWidth ?? 0;
  const axis = edge === 'top' || edge === 'bottom' ? 'Vertical' : 'Horizontal';
  return style[kind + EDGES[edge]] ?? style[kind + axis] ?? style[kind] ?? 0;
}

/** Jest's stand-ins leave out what the real components and their native halves add. This puts it back. */
const NATIVE = {
  Text: ({ host, style }, window) => ({
    style: { overflow: 'hidden', ...style },
    letters: lettersOf(host, window.fontScale),
  }),

  TextInput({ props }, window) {
    const style = [props.style, !props.value && { color: props.placeholderTextColor }];
    const children = [props.value || props.placeholder || ' '];
    return { letters: lettersOf({ props: { ...props, style }, children }, window.fontScale) };
  },

  RCTScrollView({ host, props, style }, window) {
    const flexDirection = props.horizontal ? 'row' : 'column';
    const content = viewOf(host.children.at(-1), window);
    const onLayout = ({ nativeEvent: { layout } }) => props.onContentSizeChange(layout.width, layout.height);
    return {
      scrolls: props.horizontal ? 'across' : 'down',
      style: { flexGrow: 1, flexShrink: 1, flexDirection, overflow: 'scroll', ...style },
      children: [
        {
          ...content,
          isScrolled: true,
          props: props.onContentSizeChange ? { onLayout } : {},
          style: { flexDirection, ...StyleSheet.flatten(props.contentContainerStyle) },
        },
      ],
    };
  },

  RNCSafeAreaView({ host, props, style }, window) {
    const padded = { ...style };
    for (const [edge, name] of Object.entries(EDGES)) {
      if (props.edges[edge] !== 'off') padded[`padding${name}`] = edgeOf(style, 'padding', edge) + window.insets[edge];
    }
    return { style: padded, children: viewsIn(host.children, window) };
  },

  RNSScreenStack: ({ host }, window) => ({ children: viewsIn(host.children.slice(-1), window) }),

  ActivityIndicator({ props, style }) {
    const side = props.size === 'large' ? 36 : 20;
    return { style: { width: side, height: side, ...style } };
  },

  RNSVGSvgView: () => ({ isDrawing: true }),
  RNSVGSvgViewAndroid: () => ({ isDrawing: true }),
};

function viewOf(host, window) {
  const { type, props } = host;
  const view = { host, type, props, style: StyleSheet.flatten(props.style) ?? {}, children: [] };
  if (view.style.display === 'none') return null;
  return Object.assign(view, NATIVE[type]?.(view, window) ?? { children: viewsIn(host.children, window) });
}

const viewsIn = (hosts, window) => hosts.flatMap((host) => viewOf(host, window) ?? []);

/** What is rendered, as a phone's layout engine would be given it. */
export function viewsOf(container, window) {
  const style = { width: window.width, height: window.height };
  return { type: 'Window', props: {}, style, children: viewsIn(container.children, window) };
}
