import { chosenChannels, healthChannels } from '@rtd/core/analysis/choices';
import { reportSchema } from '@rtd/core/report/columns';
import { channelName, commonOptions, lookUpChannels } from '@rtd/core/workbook/panelOptions';
import { ScrollView } from 'react-native';
import { z } from 'zod';
import { PanelFrame } from '../../../panels/PanelFrame';
import { usePreference } from '../../../state/preferences';
import { MissingChannels } from '../../chart/ChannelChoice';
import { useScene } from '../../chart/scene';
import { Report } from '../../report/Report';
import { StatisticsFields } from '../../report/StatisticsFields';
import { ListedChannelsButton } from '../ChannelsButton';
import { defineWorkbookPanel } from '../kind';

/** Until it has its own, it has those of Car health. */
function useReported(chosen: string[] | undefined) {
  const { channels } = useScene();
  const [remembered] = usePreference(healthChannels);
  const names = chosen ?? chosenChannels(channels, remembered, healthChannels).map(({ name }) => name);
  return { names, ...lookUpChannels(names, channels) };
}

export const reportPanel = defineWorkbookPanel({
  title: 'Channel report',
  detail: 'Any statistic by lap, corner, outing or session',
  span: { columns: 16, rows: 16 },
  least: { width: 320, height: 240 },
  options: commonOptions.extend({ ...reportSchema.shape, channels: z.array(channelName).optional() }),
  View: function ChannelReport({ subject: { whole, laps, goTo }, options, onOptions, title, controls }) {
    const { reader, readerKey, comparison } = useScene();
    const { names, found, missing } = useReported(options.channels);
    const choose = (channels: string[]) => onOptions({ ...options, channels });
    return (
      <PanelFrame
        title={title}
        aside={<ListedChannelsButton {...{ title, names }} onChange={choose} />}
        controls={controls}
      >
        <MissingChannels names={missing} />
        <ScrollView nestedScrollEnabled tabIndex={0} style={{ flex: 1 }}>
          <Report
            {...{ title, reader, readerKey, whole, laps, comparison }}
            rowName="Report"
            channels={found}
            plan={options}
            onPlan={(plan) => onOptions({ ...options, ...plan })}
            goTo={goTo}
          />
        </ScrollView>
      </PanelFrame>
    );
  },
  Fields: function ReportFields({ options, onOptions }) {
    const { found } = useReported(options.channels);
    return <StatisticsFields channels={found} plan={options} onPlan={(plan) => onOptions({ ...options, ...plan })} />;
  },
});
