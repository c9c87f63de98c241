import { NativeModules } from 'react-native';
import { nativeServices } from '../src/services/nativeServices';
import { registerDevApp } from './registerDevApp';

const DEV_SERVER_PORT = 3000;

// The dev server runs on the same host as Metro, which served this bundle.
const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;

registerDevApp({ services: nativeServices, serverUrl: `http://${metroHost}:${DEV_SERVER_PORT}` });
