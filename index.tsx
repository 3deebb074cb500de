import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/lib/device/createDeviceServices';

const services = createDeviceServices();

const App = () => <AppRoot services={services} />;

registerRootComponent(App);
