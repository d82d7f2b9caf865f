import type { Section } from '@rtd/core/setup/section';
import { busSection, mappingSection, obd2Section } from '@rtd/core/setup/sections/can';
import { gpsSection } from '@rtd/core/setup/sections/gps';
import { analogSection, digitalSection, imuSection, pulseSection, pwmSection } from '@rtd/core/setup/sections/inputs';
import { lapSection } from '@rtd/core/setup/sections/laps';
import { driverIdSection, tpmsSection } from '@rtd/core/setup/sections/newer';
import { scriptSection } from '@rtd/core/setup/sections/script';
import { trackListSection, trackSection } from '@rtd/core/setup/sections/tracks';
import { cameraSection, loggingSection } from '@rtd/core/setup/sections/triggers';
import { connectionsSection, wifiSection } from '@rtd/core/setup/sections/wireless';
import type { OpenSetup } from '@rtd/core/setup/steps/openSetup';
import Activity from 'lucide-react-native/icons/activity';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Binary from 'lucide-react-native/icons/binary';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Cable from 'lucide-react-native/icons/cable';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleGauge from 'lucide-react-native/icons/circle-gauge';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Code from 'lucide-react-native/icons/code';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import IdCard from 'lucide-react-native/icons/id-card';
import List from 'lucide-react-native/icons/list';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Move from 'lucide-react-native/icons/move';
import Package from 'lucide-react-native/icons/package';
import Plug from 'lucide-react-native/icons/plug';
import Satellite from 'lucide-react-native/icons/satellite';
import Timer from 'lucide-react-native/icons/timer';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Video from 'lucide-react-native/icons/video';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import type { Glyph } from '../../ui/Icon';
import { MappingTools, PidTools } from '../can/ListTools';
import { NewerSettings } from '../form/NewerSettings';
import { PageScroll } from '../notices/PageScroll';
import { PresetsPage } from '../presets/PresetsPage';
import { BackupsPage } from './BackupsPage';
import { ChannelsPage, SourcePage } from './ChannelsPage';
import { FormPage } from './FormPage';
import { LoggingControl } from './LoggingControl';
import { Mounting } from './Mounting';
import { ScriptLog } from './ScriptLog';
import { StatusPage } from './StatusPage';
import { TrackListPage } from './TrackListPage';
import { TpmsPage } from './tyres/TpmsPage';

export interface SetupPage {
  /** Ends its address. */
  id: string;
  title: string;
  icon: Glyph;
  body: ReactNode;
  section?: Section;
  /** Offered even to a logger that lacks the section. */
  isForAll?: boolean;
}

/** A section that is a list of channels. */
const source = (
  id: string,
  section: Section,
  icon: Glyph,
  around?: { toolbar?: ReactNode; above?: ReactNode },
): SetupPage => ({
  ...{ id, icon, section, title: section.title },
  body: <SourcePage section={section} {...around} />,
});

const form = (
  id: string,
  section: Section,
  icon: Glyph,
  around?: { above?: ReactNode; below?: ReactNode },
): SetupPage => ({
  ...{ id, icon, section, title: section.title },
  body: <FormPage section={section} {...around} />,
});

export const PAGE_GROUPS: Record<string, SetupPage[]> = {
  Overview: [
    { id: 'status', title: 'Status', icon: ClipboardCheck, body: <StatusPage /> },
    { id: 'channels', title: 'Channels', icon: List, body: <ChannelsPage /> },
    { id: 'presets', title: 'Presets', icon: Package, body: <PresetsPage /> },
    { id: 'backups', title: 'Backups', icon: DatabaseBackup, body: <BackupsPage /> },
  ],
  Sensors: [
    source('analog', analogSection, Activity),
    source('digital', digitalSection, ToggleRight),
    source('pulse', pulseSection, Gauge),
    source('pwm', pwmSection, AudioWaveform),
    source('imu', imuSection, Move, { above: <Mounting /> }),
    { id: 'tpms', title: 'TPMS', icon: CircleGauge, section: tpmsSection, isForAll: true, body: <TpmsPage /> },
  ],
  'From the car': [
    source('obd2', obd2Section, Plug, { toolbar: <PidTools /> }),
    form('can', busSection, Cable),
    source('mappings', mappingSection, Binary, { toolbar: <MappingTools /> }),
  ],
  Timing: [
    form('gps', gpsSection, Satellite),
    source('laps', lapSection, Timer),
    form('track', trackSection, Flag),
    {
      id: 'tracks',
      title: trackListSection.title,
      icon: MapPinned,
      section: trackListSection,
      body: <TrackListPage />,
    },
  ],
  Logger: [
    form('logging', loggingSection, CircleDot, { above: <LoggingControl /> }),
    form('camera', cameraSection, Video),
    {
      ...form('driver', driverIdSection, IdCard),
      body: (
        <PageScroll>
          <NewerSettings section={driverIdSection} unknown="Its drivers" />
        </PageScroll>
      ),
    },
    form('wireless', connectionsSection, Bluetooth),
    form('wifi', wifiSection, Wifi),
    form('script', scriptSection, Code, { below: <ScriptLog /> }),
  ],
};

export const PAGES = Object.values(PAGE_GROUPS).flat();

/** By its id or its section's key. */
export const pageOf = (name: string) =>
  PAGES.find(({ id, section }) => id === name || section?.key === name) ?? PAGES[0];

export const isOffered = ({ section, isForAll }: SetupPage, { draft }: OpenSetup) =>
  isForAll || !section || section.key in draft;
