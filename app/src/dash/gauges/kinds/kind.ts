import type { Channel } from '@rtd/core/channels/channel';
import type { UnitChoice } from '@rtd/core/channels/display';
import type { Gauge } from '@rtd/core/dash/screens';
import type { ComponentType } from 'react';
import type { Meter } from '../../../instruments/meter';
import type { Size } from '../../../ui/useSize';

export interface FaceProps {
  gauge: Gauge;
  meter: Meter;
  /** Of the whole tile. */
  size: Size;
}

export interface OptionsProps {
  gauge: Gauge;
  onChange(fields: Partial<Gauge>): void;
}

/** One type of gauge: how it is drawn, and what the editor asks for it. */
export interface GaugeKind {
  title: string;
  Face: ComponentType<FaceProps>;
  /** At the top right of the tile. */
  Aside?: ComponentType<FaceProps>;
  /** Drawn straight on the page, with no tile. */
  isBare?: boolean;
  /** Has no digits, so it is the first to go where there is no room for all. */
  isPicture?: boolean;
  /** In place of the channel's name. */
  label?: string;
  /** Which of the editor's common fields apply. Only a gauge with `limits` shows warnings and alarms. */
  fields: readonly ('channel' | 'range' | 'redline' | 'rounding' | 'limits')[];
  canBeStrip?: boolean;
  rangeHelp?: string;
  /** Fields of its own. */
  Options?: ComponentType<OptionsProps>;
  /** What changes when a gauge is turned into this type. */
  start?(channels: readonly Channel[], choice: UnitChoice): Partial<Gauge> | undefined;
}
