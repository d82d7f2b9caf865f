import * as FileSystem from 'expo-file-system';
import { Platform } from 'react-native';
import { androidVideos, iosVideos } from './video/phoneVideos';

export const analysisServices = () => ({ videos: (Platform.OS === 'ios' ? iosVideos : androidVideos)(FileSystem) });
