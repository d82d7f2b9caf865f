import { commonOptions } from '@rtd/core/workbook/panelOptions';
import { PanelFrame } from '../../../panels/PanelFrame';
import { Stack } from '../../../ui/stacks';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/tokens';
import { defineWorkbookPanel } from '../kind';

export const debriefPanel = defineWorkbookPanel({
  title: 'Debrief',
  detail: 'The corners that cost the lap most, and why',
  span: { columns: 16, rows: 7 },
  least: { width: 300 },
  fills: false,
  options: commonOptions,
  isUnlimited: true,
  View: ({ subject: { debrief, isAlone, isMaximised }, title, controls }) =>
    debrief && !isMaximised ? (
      <Stack gap={0} style={{ flexGrow: 1, paddingTop: isAlone ? space.m : space.xs }}>
        {debrief}
      </Stack>
    ) : (
      <PanelFrame title={title} controls={controls}>
        {debrief || <Text tone="muted">Choose a lap to see where it lost time.</Text>}
      </PanelFrame>
    ),
});
