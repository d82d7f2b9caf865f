import { channelsIn } from '@rtd/core/setup/channelList';
import type { Path } from '@rtd/core/setup/json';
import type { Part, Section } from '@rtd/core/setup/section';
import { isChannel } from '@rtd/core/setup/sections/channel';
import { isEqual } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import { ScrollView } from 'react-native';
import { useCockpit } from '../../state/contexts';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { Sheet } from '../../ui/Sheet';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { PartForm } from '../form/PartForm';
import { FORM_SCROLLING } from '../notices/PageScroll';
import { useIsReadOnly, useOpenSetup, useParts } from '../opened/useOpenSetup';
import { LiveBar, LiveValue } from './LiveValue';
import { MappingPreview } from './MappingPreview';

export interface PartAddress {
  section: Section;
  partPath: Path;
}

export function PartEditor({
  section,
  partPath,
  isBeside,
  onClose,
}: PartAddress & { isBeside: boolean; onClose(): void }) {
  const { setup } = useCockpit();
  const isReadOnly = useIsReadOnly();
  const part = useParts(section).find(({ path }) => isEqual(path, partPath));
  if (!part) return null;

  function remove() {
    onClose();
    return setup.setEntries(section, (entries) => entries.filter((_, index) => index !== partPath[1]));
  }

  const title = part.title || part.origin || section.title;
  const subtitle = part.title ? part.origin : undefined;
  const removal = section.list && (
    <Button kind="danger" label="Remove" icon={Trash} disabled={isReadOnly} onPress={remove} />
  );
  const form = (
    <>
      {isChannel(part.value) && <Reading section={section} part={part} />}
      <PartForm section={section} part={part} isFlat extras={{ Position: <MappingPreview part={part} /> }} />
    </>
  );
  return isBeside ? (
    <ScrollView {...FORM_SCROLLING} style={{ flex: 1 }}>
      <Panel gap="m" style={{ padding: space.l }}>
        <Row gap="m">
          <Text kind="title" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text tone="muted" fill>
            {subtitle}
          </Text>
          {removal}
        </Row>
        {form}
      </Panel>
    </ScrollView>
  ) : (
    <Sheet
      {...{ title, subtitle, onClose }}
      footer={
        <>
          {removal}
          <Button kind="filled" label="Done" fill onPress={onClose} />
        </>
      }
    >
      {form}
    </Sheet>
  );
}

function Reading({ section, part: { title = '', value, path } }: { section: Section; part: Part }) {
  const { setup } = useCockpit();
  const { draft, held } = useOpenSetup();
  const isReadOnly = useIsReadOnly();
  const channel = channelsIn(section, draft[section.key], held[section.key]).find(({ partPath }) =>
    isEqual(partPath, path),
  );
  if (channel && !channel.isOn) {
    return (
      <Notice title="This channel is Off." detail="It is not shown or logged until it has a sample rate.">
        <Button label="Turn on" disabled={isReadOnly} onPress={() => setup.set(section, ...channel.switchedBy)} />
      </Notice>
    );
  }
  return (
    <Row gap="m">
      <Text kind="label">Live</Text>
      <Stack fill>
        <LiveBar name={title} min={Number(value.min)} max={Number(value.max)} />
      </Stack>
      <Row justify="flex-end" style={{ minWidth: 120 }}>
        <LiveValue name={title} kind="value" />
      </Row>
    </Row>
  );
}
