import type { PanelOptions, PlacedPanel, Span } from '@rtd/core/panels/layout';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import type { Size } from '../ui/useSize';

/** `Subject` is what every panel of a page is about: a car on the wall, or the laps in a workbook. */
export interface PanelProps<Subject, Options = PanelOptions> {
  subject: Subject;
  options: Options;
  onOptions(options: Options): unknown;
}

/** One kind of panel. Its components are declared as methods, so that a catalogue can hold kinds with unlike options. */
export interface PanelKind<Subject, Options extends PanelOptions = PanelOptions> {
  title: string;
  /** One line, for the list from which panels are added. */
  detail: string;
  /** Of a new one. */
  span: Span;
  least?: Partial<Size>;
  /** It takes the height that it is given, as a chart or a list does. Any other is as tall as its content. */
  fills?: boolean;
  /**
   * Draws its own surface, which should have `flexGrow: 1`. `controls` are the buttons for its options and for
   * maximising, if it has room for them: `PanelFrame` does both. They are also offered while panels are arranged.
   */
  View(props: PanelProps<Subject, Options> & { controls: ReactNode }): ReactNode;
  /** Must give every option a default. */
  options?: z.ZodType<Options>;
  OptionsSheet?(props: PanelProps<Subject, Options> & { onClose(): void }): ReactNode;
  /** Tells two of this kind apart. */
  titleOf?(options: Options, subject: Subject): string;
}

/** The keys are stored in users' layouts, so they never change. */
export type Catalogue<Subject> = ReadonlyMap<string, PanelKind<Subject>>;

/** Options that its kind cannot read stay stored, and the defaults stand in. */
export function optionsOf<Subject>({ options: schema }: PanelKind<Subject>, options: PanelOptions = {}) {
  return schema ? (schema.safeParse(options).data ?? schema.parse({})) : options;
}

export function titleOf<Subject>(catalogue: Catalogue<Subject>, panel: PlacedPanel, subject: Subject) {
  const kind = catalogue.get(panel.kind);
  return kind ? (kind.titleOf?.(optionsOf(kind, panel.options), subject) ?? kind.title) : 'Unknown panel';
}
