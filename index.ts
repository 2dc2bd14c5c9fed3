import './global.css';
// uuid needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createApp } from '@/createApp';
import { createDeviceDependencies } from '@/device/createDeviceDependencies';

void preventAutoHideAsync();
registerRootComponent(createApp(createDeviceDependencies()));
