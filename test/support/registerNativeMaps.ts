// react-native-maps ships no mock and looks up its native parts on import, so import this first.
import { NativeModules, UIManager } from 'react-native';

NativeModules.RNMapsAirModule = {};
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';
