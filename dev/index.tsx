import '../global.css';
import 'react-native-get-random-values';

import { interceptBackButton } from '@/device/backButton';
import { cacheFile } from '@/device/cacheFile';
import { haptics } from '@/device/haptics';
import { pickFile, shareFile, shareText } from '@/device/sharing';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform, Text } from 'react-native';

import { launchPreview } from './launchPreview';
import { createBrowserDependencies } from './standIns/createBrowserDependencies';

const hostDependencies =
  Platform.OS === 'web'
    ? createBrowserDependencies()
    : { cacheFile, haptics, interceptBackButton, shareText, shareFile, pickFile };

const preview = launchPreview(hostDependencies).catch((error: Error) => (
  <Text role="alert" style={{ padding: 48, color: 'red' }}>
    {error.message}
  </Text>
));

function Preview() {
  return use(preview);
}

registerRootComponent(() => (
  <Suspense>
    <Preview />
  </Suspense>
));
