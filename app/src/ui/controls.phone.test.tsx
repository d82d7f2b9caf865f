import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { z } from 'zod';
import { createStore } from '../state/live';
import { Button } from './Button';
import { NumberField } from './TextField';
import { useSavingField } from './useSettingsForm';

const show = (controls) => render(<Provider store={createStore()}>{controls}</Provider>);
const tap = (name, timestamp, pageX = 100) =>
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX, pageY: 100, timestamp } });

function Rows() {
  const [rows, setRows] = useState(['A', 'B', 'C', 'D']);
  return rows.map((row) => <Button key={row} label={row} onPress={() => setRows(rows.slice(1))} />);
}

test('a second tap on the row that has moved up is ignored, but not one beside it or a moment later', async () => {
  await show(<Rows />);
  await tap('A', 1000);
  await tap('B', 1200, 110);
  expect(screen.getAllByRole('button')).toHaveLength(3);
  await tap('B', 1250, 148);
  await tap('C', 1750, 148);
  expect(screen.getAllByRole('button')).toHaveLength(1);
});

test('a stepper takes every tap', async () => {
  const step = jest.fn();
  await show(<Button repeats label="Later" onPress={step} />);
  for (const atMs of [1000, 1100, 1200]) await tap('Later', atMs);
  expect(step).toHaveBeenCalledTimes(3);
});

test('a slow save is not begun twice, and can be tried again once it has failed', async () => {
  const saving = Promise.withResolvers();
  const save = jest.fn(() => saving.promise);
  await show(<Button label="Save" onPress={save} />);
  await tap('Save', 1000);
  await tap('Save', 3000);
  expect(save).toHaveBeenCalledTimes(1);
  await act(async () => saving.reject(new Error('The disk is full.')));
  await tap('Save', 5000);
  expect(save).toHaveBeenCalledTimes(2);
});

const ENDINGS = {
  'the return key': (field) => fireEvent(field, 'submitEditing'),
  'another field': (field) => fireEvent(field, 'blur'),
  'a tap on a button': () => tap('Other', 1000),
  'leaving the screen': () => screen.unmount(),
  'leaving the app': () => act(() => AppState.addEventListener.mock.lastCall[1]('background')),
};

test.each(Object.keys(ENDINGS))('typing is saved whole and once, on %s', async (ending) => {
  const store = jest.fn(async () => {});
  const Target = () => <NumberField label="Target" unit="s" {...useSavingField(z.number(), 0, store)} />;
  await show([<Target key="field" />, <Button key="button" label="Other" />]);
  const field = screen.getByLabelText('Target');
  for (const text of ['5', '5:', '5:0', '5:00']) await fireEvent.changeText(field, text);
  expect(store).not.toHaveBeenCalled();
  await ENDINGS[ending](field);
  expect(store.mock.calls).toEqual([[300]]);
});
