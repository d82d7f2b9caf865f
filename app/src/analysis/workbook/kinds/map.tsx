import { mapOptions } from '@rtd/core/workbook/mapOptions';
import { PanelFrame } from '../../../panels/PanelFrame';
import { Toggle } from '../../../ui/Toggle';
import { PlayButton, ZoomButtons } from '../../chart/tools';
import { DrivenMap } from '../../map/DrivenMap';
import { EdgeToEdge } from '../EdgeToEdge';
import { defineWorkbookPanel } from '../kind';

const TOOLS = (
  <>
    <PlayButton />
    <ZoomButtons />
  </>
);

export const mapPanel = defineWorkbookPanel({
  title: 'Map',
  detail: 'Each lap’s line, with its brake and throttle points',
  span: { columns: 8, rows: 12 },
  least: { width: 240, height: 200 },
  options: mapOptions,
  View: ({ subject, options, onOptions, title, controls }) => (
    <PanelFrame title={title} aside={subject.needsTools && TOOLS} controls={controls}>
      <EdgeToEdge>
        <DrivenMap
          colours={options}
          onColours={(colours) => onOptions({ ...options, ...colours })}
          showsPoints={options.showsPoints}
        />
      </EdgeToEdge>
    </PanelFrame>
  ),
  Fields: ({ options, onOptions }) => (
    <Toggle
      label="Brake and throttle points"
      help="In every corner, and not only one that you have opened."
      value={options.showsPoints}
      onChange={(showsPoints) => onOptions({ ...options, showsPoints })}
    />
  ),
});
