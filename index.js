// This import must stay first: three.js needs it while it loads.
import './src/services/emitWarningPolyfill.js';
import { registerRootComponent } from 'expo';
import { App } from './src/App.js';
import { deviceServices } from './src/services/deviceServices.js';

registerRootComponent(() => <App services={deviceServices} />);
