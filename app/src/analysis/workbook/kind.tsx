import type { Picks } from '@rtd/core/analysis/picks';
import type { SessionLap, Stretch } from '@rtd/core/analysis/stretch';
import { commonOptions, LONGEST_NAME, type CommonOptions } from '@rtd/core/workbook/panelOptions';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { LimitField } from '../../math/LimitField';
import type { PanelKind, PanelProps } from '../../panels/kind';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useSavingField } from '../../ui/useSettingsForm';
import { useScene } from '../chart/scene';
import { LapKey } from './LapKey';
import { Limited } from './Limited';

/** What a workbook is about. The laps' data, the cursor and the zoom come from `useScene`. */
export interface OpenSession {
  whole: Stretch;
  /** All of the session's, picked or not. */
  laps: readonly SessionLap[];
  picks: Picks;
  /** Those that were asked for, while they are being read. */
  coming?: Picks;
  /** Rejects, with the reason, where the laps cannot be compared. */
  onPick(picks: Picks): Promise<void>;
  /**
   * Puts the cursor on a moment of the session's clock, and chooses the lap that holds it. A sheet without
   * traces gives way to the one with this id, or to the first.
   */
  goTo(tMs: number, sheetId?: string): Promise<void>;
  /** One panel has the page to itself, as on a phone. */
  isAlone: boolean;
  /** It is so in a wide window, where it has covered the title and the laps. */
  isMaximised: boolean;
  /** No other button in view plays or zooms. */
  needsTools: boolean;
  /** Each is absent where there can be none. */
  debrief?: ReactNode;
  video?: ReactNode;
}

export type WorkbookPanelProps<Options> = PanelProps<OpenSession, Options>;
export type WorkbookViewProps<Options> = WorkbookPanelProps<Options> & { title: string; controls: ReactNode };

interface WorkbookPanel<Options extends CommonOptions> extends Pick<
  PanelKind<OpenSession>,
  'title' | 'detail' | 'span' | 'least' | 'fills'
> {
  /** `commonOptions`, extended. */
  options: z.ZodType<Options>;
  /** The pit wall shows it too, so it reads through the scene's reader, and needs no cockpit. */
  View(props: WorkbookViewProps<Options>): ReactNode;
  /** It shows no channels, so no formula can limit it. */
  isUnlimited?: boolean;
  /** Its own part of the panel's options. */
  Fields?(props: WorkbookPanelProps<Options>): ReactNode;
}

/** A kind of panel, with all that every kind in a workbook does about `commonOptions`. */
export function defineWorkbookPanel<Options extends CommonOptions>({
  View,
  Fields,
  isUnlimited,
  ...kind
}: WorkbookPanel<Options>): PanelKind<OpenSession, Options> {
  const titleOf = ({ title }: Options) => title || kind.title;

  function OptionsSheet({ onClose, ...props }: WorkbookPanelProps<Options> & { onClose(): void }) {
    const { options, onOptions } = props;
    const { channels } = useScene();
    const title = useSavingField(commonOptions.shape.title, options.title, async (typed) =>
      onOptions({ ...options, title: typed }),
    );
    return (
      <Sheet
        title={titleOf(options)}
        footer={<Button kind="filled" label="Done" onPress={onClose} />}
        onClose={onClose}
      >
        {Fields && <Fields {...props} />}
        {!isUnlimited && (
          <LimitField
            limit={options.limit}
            channels={channels}
            onChange={(limit) => onOptions({ ...options, limit })}
          />
        )}
        <TextField label="Title" placeholder={kind.title} maxLength={LONGEST_NAME} {...title} />
      </Sheet>
    );
  }

  return {
    fills: true,
    ...kind,
    titleOf,
    OptionsSheet,
    View({ controls, ...props }) {
      const { limit } = props.options;
      const view = (
        <View
          {...props}
          title={titleOf(props.options)}
          controls={
            <>
              {props.subject.isMaximised && <LapKey laps={props.subject.picks.laps} />}
              {controls}
            </>
          }
        />
      );
      return limit && !isUnlimited ? <Limited limit={limit}>{view}</Limited> : view;
    },
  };
}
