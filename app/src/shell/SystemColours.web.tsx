import { useTheme } from '../ui/theme';

/** The parts that a browser draws itself: scroll bars and the focus ring. A text field lights its own edge. */
export function SystemColours() {
  const { name, bg, line, accent } = useTheme();
  return (
    <style>{`
      html { color-scheme: ${name === 'daylight' ? 'light' : 'dark'}; background: ${bg}; }
      * { scrollbar-width: thin; scrollbar-color: ${line} transparent; }
      :focus-visible { outline: 2px solid ${accent}; outline-offset: -2px; box-shadow: inset 0 0 0 4px ${bg}; }
      input:focus-visible, textarea:focus-visible { outline: none; box-shadow: none; }
    `}</style>
  );
}
