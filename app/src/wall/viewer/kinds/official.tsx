import { PanelFrame } from '../../../panels/PanelFrame';
import { Field } from '../official/Field';
import { FlagAndChecks } from '../official/FlagAndChecks';
import { AgeChip, NoFeed } from '../official/marks';
import { Rivals } from '../official/Rivals';
import { useOfficial } from '../official/useOfficial';
import type { WallPanel } from './kind';

const ofTheRun = (title: string, Body: typeof Field): WallPanel['View'] =>
  function OfficialPanel({ subject: { car }, controls }) {
    const { run } = useOfficial(car);
    return (
      <PanelFrame title={title} aside={<AgeChip />} controls={controls}>
        {run ? <Body car={car} run={run} /> : <NoFeed />}
      </PanelFrame>
    );
  };

export const standings: WallPanel = {
  title: 'Standings',
  detail: 'Official timing: our class or the whole field, with gaps, laps and stops',
  span: { columns: 9, rows: 13 },
  least: { width: 300, height: 280 },
  fills: true,
  View: ofTheRun('Standings', Field),
};

export const rivals: WallPanel = {
  title: 'Rivals',
  detail: 'Official timing: their pace, the trend of each gap, and when they are due to stop',
  span: { columns: 8, rows: 9 },
  least: { width: 280, height: 128 },
  View: ofTheRun('Rivals', Rivals),
};

export const flag: WallPanel = {
  title: 'Flag',
  detail: 'From official timing, with its checks on our clock and laps, or set by hand',
  span: { columns: 8, rows: 7 },
  least: { width: 280, height: 128 },
  View: ({ subject: { car }, controls }) => (
    <PanelFrame title="Flag" aside={<AgeChip />} controls={controls}>
      <FlagAndChecks car={car} />
    </PanelFrame>
  ),
};
