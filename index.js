import { registerApp } from './src/registerApp';
import { nativeServices } from './src/services/nativeServices';
import { createSocketPushGateway } from './src/services/socketPushGateway';

registerApp({ ...nativeServices, pushGateway: createSocketPushGateway() });
