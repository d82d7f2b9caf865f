import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { use, useState } from 'react';
import { AccessibilityInfo, DeviceEventEmitter, Keyboard, Platform, Text as NativeText, TextInput } from 'react-native';
import { Provider } from 'react-redux';
import { carriedContext } from '../state/carried';
import { createStore } from '../state/live';
import { Button } from './Button';
import { DraftSheet } from './DraftSheet';
import { BannersContext } from './layers';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';
import { Text } from './Text';
import { TextField } from './TextField';

const store = createStore();
const wrapper = ({ children }) => (
  <Provider store={store}>
    <SheetHost>
      <BannersContext value={<Button label="Silence" />}>{children}</BannersContext>
    </SheetHost>
  </Provider>
);
const show = (app) => render(app, { wrapper });
const press = (name, event?) => fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: {}, ...event });
const titles = () => screen.queryAllByRole('heading').map(({ props }) => props.children);
const layers = () => screen.container.queryAll(({ props }) => props.role === 'dialog');
const goBack = () =>
  Platform.OS === 'android'
    ? act(() => DeviceEventEmitter.emit('hardwareBackPress'))
    : fireEvent(layers().at(-1), 'accessibilityEscape');

function Rename() {
  const [isOpen, setOpen] = useState(false);
  const [name, setName] = useState('');
  return (
    <>
      <Button label="Rename" onPress={() => setOpen(true)} />
      {isOpen && (
        <DraftSheet title="Driver" isChanged={name !== ''} canSave onSave={() => {}} onClose={() => setOpen(false)}>
          <TextField label="Name" value={name} onChange={(text) => setName(text.replace(/\d/g, ''))} />
        </DraftSheet>
      )}
    </>
  );
}

afterEach(() => jest.restoreAllMocks());

test('a sheet that replaces another, or opens beside it, asks the system to present nothing', async () => {
  const sheets = (...all) => all.map((title) => <Sheet key={title} title={title} onClose={() => {}} />);
  await show(sheets('Review'));
  await screen.rerender(sheets('Writing'));
  expect(titles()).toEqual(['Writing']);
  await screen.rerender(sheets('Connection', 'Writing'));
  expect(titles()).toEqual(['Connection']);
  expect(screen.container.queryAll(({ type }) => /Modal/.test(type))).toHaveLength(0);
  expect(screen.getAllByText('Silence', { includeHiddenElements: true })).toHaveLength(1);
  expect(within(layers().at(-1)).getByRole('button', { name: 'Silence' })).toBeOnTheScreen();
});

test('going back leaves only the top sheet, and keeps what was typed under it', async () => {
  await show(<Rename />);
  await press('Rename');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Sam');
  await goBack();
  expect(titles()).toEqual(['Discard your changes?']);
  await goBack();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  await goBack();
  await press('Discard');
  expect(titles()).toEqual([]);
});

test('a sheet takes the keyboard and the screen reader, which then returns to the button that opened it', async () => {
  const [dismiss, focus] = [jest.spyOn(Keyboard, 'dismiss'), jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent')];
  NativeText.prototype.isConnected = true;
  const button = { isConnected: true, name: 'Rename' };
  await show(<Rename />);
  await press('Rename', { currentTarget: button });
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(dismiss).toHaveBeenCalled();
  expect(focus.mock.lastCall[0].props.children).toBe('Driver');
  expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull();
  await press('Close');
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(focus.mock.lastCall[0]).toMatchObject(button);
});

// React Native writes a value that differs from the typed text back into the field, which moves the caret.
test('a field in a sheet is never given the text from before a keystroke, unless its form refuses that', async () => {
  await show(<Rename />);
  await press('Rename');
  const given = [];
  const { render: draw } = TextInput.prototype;
  jest.spyOn(TextInput.prototype, 'render').mockImplementation(function () {
    given.push(this.props.value);
    return draw.call(this);
  });
  await fireEvent.changeText(screen.getByLabelText('Name'), 'S');
  expect(new Set(given)).toEqual(new Set(['S']));
  await fireEvent.changeText(screen.getByLabelText('Name'), 'S4');
  expect(given.at(-1)).toBe('S');
});

test('a sheet follows the contexts of the screen that opened it', async () => {
  const CarContext = carriedContext('none');
  const Car = () => <Text>Car {use(CarContext)}</Text>;
  const sheet = (
    <Sheet title="Fuel" onClose={() => {}}>
      <Car />
    </Sheet>
  );
  await show(<CarContext value="7">{sheet}</CarContext>);
  await screen.rerender(<CarContext value="8">{sheet}</CarContext>);
  expect(screen.getByText('Car 8')).toBeOnTheScreen();
});

test('on Android the app ends at the top of the keyboard, though the window stays whole', async () => {
  await show(<Rename />);
  const app = screen.root;
  await fireEvent(app, 'layout', { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } });
  const keyboard = (event) => act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 544 } }));
  await keyboard('keyboardWillShow');
  await keyboard('keyboardDidShow');
  (Platform.OS === 'android' ? expect(app) : expect(app).not).toHaveStyle({ paddingBottom: 300 });
  await keyboard('keyboardDidHide');
  expect(app).not.toHaveStyle({ paddingBottom: 300 });
});
