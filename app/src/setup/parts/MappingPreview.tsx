import { formatNumber, NO_VALUE } from '@rtd/core/channels/numbers';
import { collectFrame, startCapture } from '@rtd/core/setup/can/capture';
import { bitsOf, BLANK_MAPPING, decode, parseBytes, spellBytes, type Mapping } from '@rtd/core/setup/can/mapping';
import { valueAt } from '@rtd/core/setup/json';
import type { Part } from '@rtd/core/setup/section';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useCockpit } from '../../state/contexts';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useTheme } from '../../ui/theme';
import { RADIUS, space } from '../../ui/tokens';
import { useIsConnected } from '../opened/useOpenSetup';
import { BitDiagram } from './BitDiagram';

const COLLECT_EVERY_MS = 300;

/** Gives what to tell the user while no frame has come. */
function useCapture(mapping: Mapping, isOn: boolean, onFrame: (data: number[]) => void) {
  const { connection } = useCockpit();
  const { bus, id, idMask } = mapping;
  const filter = { bus, id, idMask };
  const started = useQuery({
    queryKey: ['canCapture', filter],
    enabled: isOn,
    gcTime: 0,
    queryFn: () => startCapture(connection, filter),
  });
  const collected = useQuery({
    queryKey: ['canFrame', filter],
    enabled: isOn && started.isSuccess,
    gcTime: 0,
    refetchInterval: COLLECT_EVERY_MS,
    async queryFn() {
      const frame = await collectFrame(connection, mapping);
      if (frame) onFrame(frame.data);
      return Boolean(frame);
    },
  });
  if (!isOn) return undefined;
  return (started.error ?? collected.error)?.message ?? (collected.data ? 'Live from the bus.' : 'Listening…');
}

export function MappingPreview({ part }: { part: Part }) {
  const isConnected = useIsConnected();
  const [typed, setTyped] = useState('');
  const [isCapturing, setCapturing] = useState(false);
  const isSound = part.fields.every(
    ({ group, path, problem }) => group === 'Channel' || !problem(valueAt(part.value, path)!),
  );
  const mapping: Mapping = { ...BLANK_MAPPING, ...part.value };
  const captureNote = useCapture(mapping, isCapturing && isSound && isConnected, (frame) =>
    setTyped(spellBytes(frame)),
  );

  const data = parseBytes(typed);
  const places = isSound ? bitsOf(mapping) : [];
  const isCovered = isSound && data && places.every(({ byte }) => byte < data.length);
  const decoded = isCovered ? decode(mapping, data) : undefined;
  return (
    <Row
      wrap
      gap="l"
      align="flex-start"
      style={{ padding: space.m, borderRadius: RADIUS, backgroundColor: useTheme().bg }}
    >
      <Stack gap="xs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 280 }}>
        <BitDiagram places={places} data={data ?? []} />
        <Text kind="small">
          {isSound
            ? `Highest bit: byte ${places[0].byte}, bit ${places[0].bit}.`
            : 'Correct the fields to see the bits.'}
        </Text>
      </Stack>
      <Stack style={{ flexGrow: 1, flexBasis: 210 }}>
        <TextField
          label="Frame bytes"
          placeholder="02 EF 00 00"
          autoCapitalize="characters"
          value={typed}
          help={captureNote ?? (data?.length && isSound && !isCovered ? 'Too few to cover the lit bits.' : undefined)}
          error={data ? undefined : 'Type up to 8 bytes in hex.'}
          onChange={(text) => {
            setCapturing(false);
            setTyped(text);
          }}
        />
        <Button
          label={isCapturing ? 'Stop capturing' : 'Capture from the bus'}
          disabled={!isConnected}
          onPress={() => setCapturing(!isCapturing)}
        />
        <Stack role="group" aria-label="Decoded" gap={0} align="flex-end">
          <Text kind="label">Raw {decoded ? decoded.raw : NO_VALUE}</Text>
          <Row gap="xs" align="baseline">
            <Text kind="value" tone={decoded ? 'text' : 'muted'}>
              {decoded ? formatNumber(decoded.value, mapping.prec) : NO_VALUE}
            </Text>
            <Text kind="small">{mapping.ut}</Text>
          </Row>
        </Stack>
      </Stack>
    </Row>
  );
}
