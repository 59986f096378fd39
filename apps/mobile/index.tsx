import { registerRootComponent } from 'expo';
import { App } from './src/application';
import { createDeviceServices } from './src/services/device/create-device-services';

registerRootComponent(() => <App createServices={createDeviceServices} />);
