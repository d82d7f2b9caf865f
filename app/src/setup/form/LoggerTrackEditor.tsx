import { objectIn, valueAt, withValue, type Json, type Path } from '@rtd/core/setup/json';
import { isNoPoint, NO_POINT, NO_TRACK } from '@rtd/core/setup/sections/tracks';
import { trackTitle } from '@rtd/core/tracks/track';
import { dropRightWhile, range } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { TrackOutline } from '../../tracks/outline/TrackOutline';
import { Button, IconButton } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Segmented } from '../../ui/Segmented';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { NumberField } from '../../ui/TextField';
import { numberIn, type ControlProps } from './control';
import { PickTrack, useKnownTracks } from './libraryTracks';

const KINDS = [
  { value: 0, label: 'Circuit' },
  { value: 1, label: 'Point to point' },
];

export function LoggerTrackEditor({ value, onChange, disabled, label, error }: ControlProps) {
  const given = objectIn(value);
  const known = useKnownTracks([given]).get(given.id);
  const padded = Array.isArray(given.sec) ? given.sec : [];
  // The logger pads the list with zeros, which look just like a point that is yet to be typed.
  const [rowsAsked, setRowsAsked] = useState(0);
  const rows = Math.max(rowsAsked, dropRightWhile(padded, isNoPoint).length);
  const sec = range(rows).map((index) => padded[index] ?? NO_POINT);
  const track = { sf: given.st ?? NO_POINT, st: given.sf ?? NO_POINT, fin: NO_POINT, ...given, sec };

  const point = (name: string, path: Path, trailing?: ReactNode) => (
    <Field key={name} label={name}>
      <Row>
        {['latitude', 'longitude'].map((axis, index) => (
          <NumberField
            key={axis}
            label={`${name} ${axis}`}
            unit={index ? '°E' : '°N'}
            largest={180}
            hideLabel
            fill
            disabled={disabled}
            value={numberIn(valueAt(track, [...path, index]))}
            onChange={(typed) => onChange(withValue(track, [...path, index], typed ?? NaN))}
          />
        ))}
        {trailing}
      </Row>
    </Field>
  );

  function replace(other: Json) {
    setRowsAsked(0);
    onChange(other);
  }

  function removeSector(index: number) {
    setRowsAsked(rows - 1);
    onChange({ ...track, sec: sec.filter((_, other) => other !== index) });
  }

  return (
    <Field label={label} hideLabel error={error}>
      <Stack gap="m">
        {known && (
          <>
            <Text kind="strong">{trackTitle(known)}</Text>
            <Stack style={{ height: 200 }}>
              <TrackOutline track={known} />
            </Stack>
          </>
        )}
        <Row wrap>
          <PickTrack label="Choose a track" onPick={replace} />
          <Button kind="plain" label="Clear" disabled={disabled} onPress={() => replace(NO_TRACK)} />
        </Row>
        <Segmented
          label="Kind of course"
          options={KINDS}
          value={given.type}
          disabled={disabled}
          onChange={(type) => onChange({ ...track, type })}
        />
        {given.type === 1 ? [point('Start', ['st']), point('Finish', ['fin'])] : point('Start and finish', ['sf'])}
        {sec.map((_, index) =>
          point(
            `Sector ${index + 1} ends`,
            ['sec', index],
            <IconButton
              label={`Remove sector ${index + 1}`}
              icon={X}
              disabled={disabled}
              onPress={() => removeSector(index)}
            />,
          ),
        )}
        <Row wrap>
          <Button
            kind="plain"
            label="Add a sector"
            icon={Plus}
            disabled={disabled}
            onPress={() => setRowsAsked(rows + 1)}
          />
        </Row>
      </Stack>
    </Field>
  );
}
