import { commonOptions } from '@rtd/core/workbook/panelOptions';
import { PanelFrame } from '../../../panels/PanelFrame';
import { Text } from '../../../ui/Text';
import { PlayButton } from '../../chart/tools';
import { EdgeToEdge } from '../EdgeToEdge';
import { defineWorkbookPanel } from '../kind';

export const videoPanel = defineWorkbookPanel({
  title: 'Video',
  detail: 'The session’s video, which follows the cursor',
  span: { columns: 11, rows: 14 },
  least: { width: 300, height: 380 },
  options: commonOptions,
  isUnlimited: true,
  View: ({ subject: { video, needsTools }, title, controls }) => (
    <PanelFrame title={title} aside={video && needsTools && <PlayButton />} controls={controls}>
      {video ? <EdgeToEdge>{video}</EdgeToEdge> : <Text tone="muted">Only a session on this device has a video.</Text>}
    </PanelFrame>
  ),
});
