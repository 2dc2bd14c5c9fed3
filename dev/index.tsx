import '../global.css';
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Text } from 'react-native';

import { launchPreview } from './launchPreview';
import { createBrowserDependencies } from './standIns/createBrowserDependencies';

const preview = launchPreview(createBrowserDependencies()).catch((error: Error) => (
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
