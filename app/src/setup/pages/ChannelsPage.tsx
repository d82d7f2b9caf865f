import { channelsIn, channelsOf, type ConfiguredChannel } from '@rtd/core/setup/channelList';
import type { Section } from '@rtd/core/setup/section';
import { sortBy } from 'es-toolkit';
import Search from 'lucide-react-native/icons/search';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactNode } from 'react';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { TextField } from '../../ui/TextField';
import { PartForm } from '../form/PartForm';
import { useOpenSetup, useIsReadOnly, useParts } from '../opened/useOpenSetup';
import { LiveValue } from '../parts/LiveValue';
import { PartBrowser, type BrowserRow } from '../parts/PartBrowser';

const rowOf = (channel: ConfiguredChannel, origin = channel.section.title): BrowserRow => ({
  ...channel,
  title: channel.name,
  detail: `${origin} · ${channel.isOn ? `${channel.rateHz} Hz` : 'Off'}`,
  leading: <ChannelSwitch {...channel} />,
  trailing: channel.isOn && <LiveValue name={channel.name} />,
});

function ChannelSwitch({ name, isOn, section, switchedBy }: ConfiguredChannel) {
  const { setup } = useCockpit();
  return (
    <IconButton
      role="checkbox"
      aria-checked={isOn}
      label={`Enable ${name}`}
      icon={isOn ? SquareCheck : Square}
      tone={isOn ? 'accent' : 'muted'}
      disabled={useIsReadOnly()}
      onPress={() => setup.set(section, ...switchedBy)}
    />
  );
}

const placeOf = ({ section, partPath }: ConfiguredChannel) => `${section.key} ${partPath}`;

export function ChannelsPage() {
  const { draft, held } = useOpenSetup();
  const measured = useLive((state) => state.measuredChannels);
  const [search, setSearch] = useState('');
  const isWanted = (...words: unknown[]) => words.join(' ').toLowerCase().includes(search.trim().toLowerCase());

  // Ordered by what the logger holds, so that a row stays put when it is switched.
  const logged = channelsOf(held).filter(({ isOn }) => isOn);
  const loggedPlaces = new Set(logged.map(placeOf));
  const found = channelsOf(draft, held).filter(({ name, units, section }) => isWanted(name, units, section.title));
  const others = measured.filter(
    ({ name, units }) => isWanted(name, units) && !logged.some((own) => own.name === name),
  );
  return (
    <PartBrowser
      rows={sortBy(found, [(channel) => !loggedPlaces.has(placeOf(channel))]).map((channel) => rowOf(channel))}
      empty="No channel that can be set up matches."
      toolbar={
        <TextField
          label="Search channels"
          placeholder="Search channels"
          hideLabel
          icon={Search}
          value={search}
          onChange={setSearch}
        />
      }
      footer={
        others.length > 0 && (
          <Panel title="Built in, or made by the script" gap={0}>
            {others.map(({ name }) => (
              <ListRow key={name} title={name} trailing={<LiveValue name={name} />} />
            ))}
          </Panel>
        )
      }
    />
  );
}

/** One section's channels, under its own switches and tools. */
export function SourcePage({ section, toolbar, above }: { section: Section; toolbar?: ReactNode; above?: ReactNode }) {
  const { draft, held } = useOpenSetup();
  const parts = useParts(section);
  const channels = channelsIn(section, draft[section.key], held[section.key]);
  const root = parts.find(({ path }) => path.length === 0);
  const rows = parts
    .filter((part) => part !== root)
    .map(({ path, origin = '' }) => {
      const channel = channels.find(({ partPath }) => String(partPath) === String(path));
      return channel ? rowOf(channel, origin) : { section, partPath: path, title: origin, detail: '' };
    });
  return (
    <PartBrowser
      rows={rows}
      empty={section.list ? `No ${section.list.noun}s yet. Add the first above.` : ''}
      toolbar={toolbar}
      header={
        <>
          {above}
          {root && <PartForm section={section} part={root} />}
        </>
      }
    />
  );
}
