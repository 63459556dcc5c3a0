import { registerRootComponent } from 'expo';
import { createPorts } from './src/adapters';
import { createApp } from './App';

const ports = createPorts();
void ports.webApp?.keepOffline();
registerRootComponent(createApp(ports));
