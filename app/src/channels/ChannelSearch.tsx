import Search from 'lucide-react-native/icons/search';
import { TextField } from '../ui/TextField';

export const ChannelSearch = (props: { value: string; onChange(text: string): void }) => (
  <TextField label="Search channels" hideLabel placeholder="Search" icon={Search} {...props} />
);
