import { NO_VALUE } from '@rtd/core/channels/numbers';
import { isComplete, problemWith, stepped, storedFrom, textOn, withKey, type Dial } from '@rtd/core/setupSheet/keypad';
import { numberIn, type Said, type SetupSheet } from '@rtd/core/setupSheet/sheet';
import { chunk, omit, sortBy } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Delete from 'lucide-react-native/icons/delete';
import { useState } from 'react';
import { useToasts } from '../state/toasts';
import { Icon, type Glyph } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { themedStyles } from '../ui/theme';
import { RADIUS, space, touch } from '../ui/tokens';
import { Touch, type TouchProps } from '../ui/Touch';
import { useWindowClass } from '../ui/useWindowClass';

export interface Keying {
  title: string;
  /** In the order in which they are filled in. */
  dials: Dial[];
  first?: Dial['field'];
}

interface KeypadSheetProps extends Keying {
  sheet: SetupSheet;
  onEnter(said: Said[]): Promise<unknown>;
  onClose(): void;
}

/** Numbers under one thumb. A finished number is stored, and the keypad moves to the next by itself. */
export function KeypadSheet({ title, dials, first, sheet, onEnter, onClose }: KeypadSheetProps) {
  const styles = useStyles();
  const { toast, toastFailure } = useToasts();
  // The one changed last comes last.
  const [texts, setTexts] = useState<Partial<Record<string, string>>>({});
  const [{ at, isTyping }, setCursor] = useState({
    at: Math.max(
      0,
      dials.findIndex(({ field }) => field === first),
    ),
    isTyping: false,
  });
  const dial = dials[at];
  const textOf = (each: Dial) => texts[each.field] ?? textOn(each, numberIn(sheet, each.field));
  const text = textOf(dial);

  function show(next: string, cursor = { at, isTyping: true }) {
    setTexts({ ...omit(texts, [dial.field]), [dial.field]: next });
    setCursor(cursor);
  }

  function store(typed: typeof texts) {
    const sound = dials.filter((each) => typed[each.field] !== undefined && !problemWith(typed[each.field]!, each));
    return onEnter(sound.map((each) => ({ field: each.field, value: storedFrom(typed[each.field]!, each) })));
  }

  function press(key: string) {
    const next = withKey(isTyping || key === '-' ? text : '', key, dial);
    if (!isComplete(next, dial) || problemWith(next, dial)) return show(next);
    show(next, { at: (at + 1) % dials.length, isTyping: false });
    return store({ [dial.field]: next });
  }

  function copyToAll() {
    const latest = Object.values(texts).at(-1) ?? text;
    setTexts(Object.fromEntries(dials.map(({ field }) => [field, latest])));
  }

  async function close() {
    await store(texts);
    const refused = dials.find((each) => problemWith(texts[each.field] ?? '', each));
    if (refused) toast(`${refused.title} was not saved. ${problemWith(textOf(refused), refused)}`, { tone: 'bad' });
    onClose();
  }

  const digits = (keys: string) => [...keys].map((key) => <Key key={key} label={key} onPress={() => press(key)} />);
  const step = (steps: number) => () => show(stepped(text, steps, dial), { at, isTyping: false });
  return (
    <Sheet title={title} onClose={() => void close().catch(toastFailure)}>
      <Row wrap align="flex-start">
        <Stack role="radiogroup" aria-label={title} style={styles.half}>
          {chunk(sortBy(dials, ['field']), 2).map((axle) => (
            <Row key={axle[0].field} align="stretch">
              {axle.map((each) => (
                <Touch
                  key={each.field}
                  role="radio"
                  aria-checked={each === dial}
                  repeats
                  onPress={() => setCursor({ at: dials.indexOf(each), isTyping: false })}
                  style={[styles.readout, each === dial && styles.chosen]}
                >
                  <Text kind="label">{each.title}</Text>
                  <Row gap="xs" align="baseline">
                    <Text
                      kind="value"
                      tone={each === dial ? 'accent' : problemWith(texts[each.field] ?? '', each) ? 'bad' : 'text'}
                    >
                      {textOf(each).replace('-', '−') || NO_VALUE}
                    </Text>
                    <Text kind="small">{each.units}</Text>
                  </Row>
                </Touch>
              ))}
            </Row>
          ))}
        </Stack>
        <Stack gap="xs" style={styles.half}>
          <Row gap="xs">
            {digits('123')}
            <Key label={`Up ${dial.step}`} icon={ChevronUp} onPress={step(1)} />
          </Row>
          <Row gap="xs">
            {digits('456')}
            <Key label={`Down ${dial.step}`} icon={ChevronDown} onPress={step(-1)} />
          </Row>
          <Row gap="xs">
            {digits('789')}
            <Key label="Rub out" icon={Delete} onPress={() => show(isTyping ? text.slice(0, -1) : '')} />
          </Row>
          <Row gap="xs">
            {dials.length > 1 ? (
              <Key label="All 4" onPress={copyToAll} />
            ) : (
              <Key label="±" disabled={dial.least >= 0} onPress={() => press('-')} />
            )}
            {digits('0')}
            <Key label="." aria-label="Point" disabled={dial.precision === 0} onPress={() => press('.')} />
            <Key label="Done" isMain repeats={false} onPress={close} />
          </Row>
        </Stack>
      </Row>
    </Sheet>
  );
}

function Key({ label, icon, isMain, ...press }: TouchProps & { label: string; icon?: Glyph; isMain?: boolean }) {
  const styles = useStyles();
  const height = useWindowClass().isShort ? touch.finger : touch.glove;
  return (
    <Touch aria-label={label} repeats {...press} style={[styles.key, { height }, isMain && styles.main]}>
      {icon ? (
        <Icon glyph={icon} tone="accent" size={28} />
      ) : (
        <Text kind={label.length > 1 ? 'heading' : 'value'} tone={isMain ? 'bg' : 'text'} allowFontScaling={false}>
          {label}
        </Text>
      )}
    </Touch>
  );
}

const useStyles = themedStyles((theme) => ({
  half: { flexGrow: 1, flexBasis: 270 },
  readout: {
    flex: 1,
    alignItems: 'center',
    padding: space.xs,
    borderWidth: 2,
    borderRadius: RADIUS,
    borderColor: theme.line,
    backgroundColor: theme.bg,
  },
  chosen: { borderColor: theme.accent },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS, backgroundColor: theme.raised },
  main: { backgroundColor: theme.accent },
}));
