import Tags from 'lucide-react-native/icons/tags';
import type { Feature } from '../navigation/feature';
import { ChannelsScreen } from './ChannelsScreen';

declare module '../navigation/routes' {
  interface Routes {
    ChannelMeanings: undefined;
  }
}

export const channelsFeature: Feature = {
  screens: [
    {
      name: 'ChannelMeanings',
      path: 'settings/channels',
      title: 'Channel meanings',
      component: ChannelsScreen,
      inSettings: { group: 'Driving', icon: Tags, detail: 'Correct a channel’s meaning, units or sign' },
    },
  ],
};
