import { StatusBar } from 'expo-status-bar';
import { useTheme } from '../ui/theme';

export function SystemColours() {
  return <StatusBar style={useTheme().name === 'daylight' ? 'dark' : 'light'} />;
}
