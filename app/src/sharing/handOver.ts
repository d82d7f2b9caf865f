import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { Platform } from 'react-native';

/** For a button that gives a file to `files.save`. */
export const handingOver = (what: string) =>
  Platform.OS === 'web' ? { label: `Save the ${what}`, icon: Download } : { label: `Share the ${what}`, icon: Share2 };
