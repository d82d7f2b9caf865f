import { withLap } from '@rtd/core/analysis/picks';
import { commonOptions } from '@rtd/core/workbook/panelOptions';
import { PanelFrame } from '../../../panels/PanelFrame';
import { Text } from '../../../ui/Text';
import { EdgeToEdge } from '../EdgeToEdge';
import { defineWorkbookPanel } from '../kind';
import { PickedLapTable } from '../PickedLapTable';

export const lapsPanel = defineWorkbookPanel({
  title: 'Laps',
  detail: 'Times and splits. Tap a lap to choose it',
  span: { columns: 8, rows: 12 },
  least: { width: 260, height: 200 },
  options: commonOptions,
  isUnlimited: true,
  View: ({ subject: { laps, picks, onPick, isAlone }, title, controls }) => (
    <PanelFrame title={title} controls={controls}>
      {laps.length > 0 ? (
        <EdgeToEdge>
          <PickedLapTable
            laps={laps}
            picks={picks}
            dense={!isAlone}
            onPress={(lap) => onPick(withLap(picks, 0, lap, laps))}
          />
        </EdgeToEdge>
      ) : (
        <Text tone="muted">This session has no laps.</Text>
      )}
    </PanelFrame>
  ),
});
