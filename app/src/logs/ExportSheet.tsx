import type { Exportable, ExportKind } from '@rtd/core/logs/exportSession';
import { MOST_FILE_MB } from '@rtd/core/logs/limits';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useServices } from '../state/contexts';
import { useToasts } from '../state/toasts';
import { bestLapNumbers, ExtentChoice, LapChoices } from '../timing/laps/LapChoices';
import { Button } from '../ui/Button';
import { Progress } from '../ui/Progress';
import { Segmented, type Option } from '../ui/Segmented';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { useJob } from '../ui/useJob';

const NO_EDITS = 'Importing it brings back no name, notes, drivers, cones, exclusions or stop edits.';

const KINDS: Option<ExportKind>[] = [
  {
    value: 'racecapture',
    label: 'RaceCapture',
    detail: `Every sample, in RaceCapture’s own CSV. ${NO_EDITS}`,
  },
  {
    value: 'csv',
    label: 'CSV',
    detail: `Every sample, with time in seconds, for spreadsheets. ${NO_EDITS}`,
  },
  {
    value: 'vbo',
    label: 'VBO',
    detail: `Every channel, but only at each GPS fix, and the start and finish. For VBOX software. ${NO_EDITS}`,
  },
  {
    value: 'gpx',
    label: 'GPX',
    detail: `Only the path, height and speed, and the start and finish. For maps and overlays. ${NO_EDITS}`,
  },
  {
    value: 'ld',
    label: 'MoTeC',
    detail:
      'For i2: an .ld with every channel at an even rate, and an .ldx with the laps. Keep the two together. Nobody has yet opened one in i2 itself.',
  },
  {
    value: 'laps',
    label: 'Laps',
    detail:
      'A CSV table of lap and sector times, drivers, penalties and tags. It has no samples, so it cannot be imported.',
  },
];

interface ExportSheetProps extends Exportable {
  /** Where the session is stored here. */
  onSessionFile?(): void;
  onClose(): void;
}

/** Needs no cockpit, so the pit wall shows it too. */
export function ExportSheet({ onSessionFile, onClose, ...exportable }: ExportSheetProps) {
  const { title, laps } = exportable;
  const { clock, files } = useServices();
  const { toast } = useToasts();
  const { progress, run } = useJob();
  const [kind, setKind] = useState<ExportKind>('racecapture');
  const [isByLap, setByLap] = useState(false);
  const [chosen, setChosen] = useState(() => bestLapNumbers(laps));

  async function save() {
    await run(async (job) => {
      const { exportSession } = await import('@rtd/core/logs/exportSession');
      const lapNumbers = isByLap ? chosen : undefined;
      let count = 0;
      for await (const file of exportSession(exportable, { kind, lapNumbers }, { ...job, clock })) {
        await files.save(file, { isFurtherPart: count > 0 });
        if (!file.isCompanion) count++;
      }
      if (count > 1) toast(`Exported in ${count} parts. To open them, import them together and join them.`);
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
      {onSessionFile && !isByLap && <Button label="Make a session file instead" onPress={onSessionFile} />}
      {laps.length > 0 && <ExtentChoice chosen={chosen} value={isByLap} onChange={setByLap} />}
      {kind !== 'laps' && !isByLap && (
        <Text kind="small">Over {MOST_FILE_MB} MB it comes in parts, which import as one session.</Text>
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
        <LapChoices laps={laps} chosen={chosen} onChange={setChosen}>
          {choices}
        </LapChoices>
      ) : (
        choices
      )}
    </Sheet>
  );
}
