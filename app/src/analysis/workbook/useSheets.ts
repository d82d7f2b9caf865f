import { histogramChannel, mapChannel, scatterAcross, scatterUp, stripChannels } from '@rtd/core/analysis/choices';
import type { Comparison } from '@rtd/core/analysis/comparison';
import { newId } from '@rtd/core/base/ids';
import type { Channel } from '@rtd/core/channels/channel';
import type { Layout } from '@rtd/core/panels/layout';
import type { Address } from '@rtd/core/workbook/address';
import { readyMadeSheets } from '@rtd/core/workbook/readyMade';
import {
  freeName,
  keptSheets,
  MOST_SHEETS,
  sheetsOf,
  withLayout,
  withName,
  withoutSheet,
  type KeptSheet,
  type WorkSheet,
} from '@rtd/core/workbook/sheets';
import { mapValues } from 'es-toolkit';
import { useMemo } from 'react';
import { showsOneAtATime } from '../../panels/Panels';
import { usePreference, useSettings } from '../../state/preferences';
import { useToasts } from '../../state/toasts';
import { useWindowClass } from '../../ui/useWindowClass';
import { CATALOGUE } from './catalogue';

const REMEMBERED = {
  strips: stripChannels,
  map: mapChannel,
  histogram: histogramChannel,
  across: scatterAcross,
  up: scatterUp,
};
const NO_CHANNELS: Channel[] = [];

/** Where a workbook is. A `step` is a change that Back undoes. */
export interface Whereabouts {
  address: Address;
  change(parts: Address, how?: 'step'): void;
}

interface Shown {
  channels?: Channel[];
  comparison?: Comparison;
  hasLaps: boolean;
  hasVideo: boolean;
}

/** The car's sheets, the one that is open, and all that can be done to them. */
export function useSheets(
  { address, change }: Whereabouts,
  { channels = NO_CHANNELS, comparison, hasLaps, hasVideo }: Shown,
) {
  const { get } = useSettings();
  const { toast } = useToasts();
  const [kept, keep] = usePreference(keptSheets);
  const isOneAtATime = showsOneAtATime(useWindowClass());
  const [hasMap, hasDebrief] = [Boolean(comparison?.lines.length), comparison?.cornerMap !== undefined];
  const readyMade = useMemo(() => {
    const remembered = mapValues(REMEMBERED, (choice) => get(choice));
    return readyMadeSheets({ channels, hasLaps, hasMap, hasDebrief, hasVideo, remembered });
  }, [get, channels, hasLaps, hasMap, hasDebrief, hasVideo]);
  const all = useMemo(() => sheetsOf(readyMade, kept), [readyMade, kept]);

  const sheet = all.find(({ id }) => id === address.sheet) ?? all[0];
  const named = sheet.layout.find(({ id, kind }) => id === address.panel && CATALOGUE.has(kind));
  const open = (id: string) => change({ sheet: id === all[0].id ? undefined : id, panel: undefined }, 'step');

  function keepWithin(next: KeptSheet[]) {
    if (next.length > Math.max(MOST_SHEETS, kept.length))
      throw new Error(`A car can have ${MOST_SHEETS} sheets. Delete one first.`);
    return keep(next);
  }

  return {
    all,
    sheet,
    isOneAtATime,
    /** The one that the address gives the page to. */
    panel: named,
    isMaximised: named !== undefined && !isOneAtATime,
    isKept: kept.some(({ id }) => id === sheet.id),
    open,
    /** Those of the sheet with this id, or else of the first that has any. */
    openTraces(id?: string) {
      const tracesOn = ({ layout }: WorkSheet) => layout.find(({ kind }) => kind === 'traces')?.id;
      const drawn = all.filter(tracesOn);
      const next = drawn.find((each) => each.id === id) ?? drawn.at(0);
      if (next) change({ sheet: next.id, panel: isOneAtATime ? tracesOn(next) : undefined }, 'step');
    },
    showPanel: (panel: string | undefined) => change({ panel }, isOneAtATime ? undefined : 'step'),
    setLayout: (layout: Layout) => keepWithin(withLayout(kept, sheet, layout)),
    rename: (name: string) => keepWithin(withName(kept, sheet, name)),
    add(wanted: string, layout: Layout) {
      const added = {
        id: newId(),
        name: freeName(
          wanted,
          all.map(({ name }) => name),
        ),
        layout,
      };
      void keepWithin([...kept, added]);
      open(added.id);
    },
    remove() {
      const gone = kept.find(({ id }) => id === sheet.id)!;
      const onPress = () => keep([...withoutSheet(get(keptSheets), gone.id), gone]);
      toast(`${sheet.name} ${sheet.isReadyMade ? 'is as it came' : 'deleted'}.`, {
        action: { label: 'Undo', onPress },
      });
      return keep(withoutSheet(kept, gone.id));
    },
  };
}

export type Sheets = ReturnType<typeof useSheets>;
