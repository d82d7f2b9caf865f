import { formatLapTime } from '@rtd/core/channels/numbers';
import type { Exportable, ExportKind } from '@rtd/core/logs/exportSession';
import type { Lap } from '@rtd/core/timing/laps/lap';
import { xor } from 'es-toolkit';
import Share from 'lucide-react-native/icons/share';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useServices } from '../state/contexts';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Progress } from '../ui/Progress';
import { Segmented, type Option } from '../ui/Segmented';
import { Sheet } from '../ui/Sheet';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { touch } from '../ui/tokens';
import { Touch } from '../ui/Touch';
import { useJob } from '../ui/useJob';

const KINDS: Option<ExportKind>[] = [
  {
    value: 'racecapture',
    label: 'RaceCapture',
    detail: 'Every sample, in the logger’s own CSV. It imports again without loss.',
  },
  { value: 'csv', label: 'CSV', detail: 'Every sample, with time in seconds, for spreadsheets and scripts.' },
  { value: 'vbo', label: 'VBO', detail: 'Every channel at each GPS fix, for software that reads VBOX files.' },
  { value: 'gpx', label: 'GPX', detail: 'The path and speed, for maps and video overlays.' },
  { value: 'laps', label: 'Laps', detail: 'The table of lap and sector times, as CSV.' },
];

const EXTENTS = [
  { value: false, label: 'Whole session' },
  { value: true, label: 'Chosen laps' },
];

/** Needs no cockpit, so the pit wall shows it too. */
export function ExportSheet({ onClose, ...exportable }: Exportable & { onClose(): void }) {
  const { title, laps } = exportable;
  const { clock, files } = useServices();
  const { progress, run } = useJob();
  const [kind, setKind] = useState<ExportKind>('racecapture');
  const [isByLap, setByLap] = useState(false);
  const [chosen, setChosen] = useState(() => laps.filter(({ isBest }) => isBest).map(({ number }) => number));

  async function save() {
    await run(async (job) => {
      const { exportSession } = await import('@rtd/core/logs/exportSession');
      const lapNumbers = isByLap ? chosen : undefined;
      await files.save(await exportSession(exportable, { kind, lapNumbers }, { ...job, clock }));
    });
    onClose();
  }

  function close() {
    progress?.onCancel();
    onClose();
  }

  const choices = (
    <Stack gap="m">
      <Segmented
        label="Format"
        options={KINDS.filter(({ value }) => value !== 'laps' || laps.length > 0)}
        help={KINDS.find(({ value }) => value === kind)?.detail}
        value={kind}
        onChange={setKind}
      />
      {laps.length > 0 && (
        <Segmented
          label="Include"
          options={EXTENTS}
          error={isByLap && chosen.length === 0 ? 'Choose at least one lap.' : undefined}
          value={isByLap}
          onChange={setByLap}
        />
      )}
    </Stack>
  );

  const footer = progress ? (
    <Stack fill>
      <Progress label="Exporting" {...progress} />
    </Stack>
  ) : (
    <Button label="Export" kind="filled" icon={Share} fill disabled={isByLap && chosen.length === 0} onPress={save} />
  );

  return (
    <Sheet title="Export" subtitle={title} onClose={close} scroll={!isByLap} footer={footer}>
      {isByLap ? (
        <FlatList
          ListHeaderComponent={choices}
          data={laps}
          extraData={chosen}
          keyExtractor={({ number }) => `${number}`}
          renderItem={({ item }) => (
            <LapChoice
              lap={item}
              isChosen={chosen.includes(item.number)}
              onPress={() => setChosen(xor(chosen, [item.number]))}
            />
          )}
        />
      ) : (
        choices
      )}
    </Sheet>
  );
}

function LapChoice({ lap, isChosen, onPress }: { lap: Lap; isChosen: boolean; onPress(): void }) {
  return (
    <Touch role="checkbox" aria-checked={isChosen} onPress={onPress}>
      <Row gap="m" style={{ minHeight: touch.finger }}>
        <Icon glyph={isChosen ? SquareCheck : Square} tone={isChosen ? 'accent' : 'outline'} size={22} />
        <Text kind="strong">Lap {lap.number}</Text>
        <Text kind="small" numberOfLines={1} fill>
          {[lap.isBest && 'best', ...lap.tags, lap.driver].filter(Boolean).join(' · ')}
        </Text>
        <Text kind="heading" tone={lap.isBest ? 'best' : 'text'}>
          {formatLapTime(lap.timeMs)}
        </Text>
      </Row>
    </Touch>
  );
}
