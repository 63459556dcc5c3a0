import { registerRootComponent } from 'expo';
import { createPorts } from './src/adapters';
import { createApp } from './App';

registerRootComponent(createApp(createPorts()));
