import { AppRegistry, Linking } from 'react-native';
import { name as appName } from '../app.json';
import { registerDevApp } from './registerDevApp';
import { standInServices } from './standIns';

const rootElement = document.getElementById('root');

// The page's URL is the launch link. Clearing it makes a reload a cold start with no link.
Linking.getInitialURL().then(() => window.history.replaceState(null, '', '/'));

registerDevApp({ services: standInServices, serverUrl: rootElement.dataset.apiUrl });
AppRegistry.runApplication(appName, { rootTag: rootElement });
