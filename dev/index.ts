import { registerRootComponent } from 'expo';
import { createPorts } from '../src/adapters';
import { createApp } from '../App';
import { classStandIns } from './class/standIns';
import { cloudStandIns } from './cloud/standIns';
import { companionStandIns } from './companions/standIns';
import { Drawer } from './Drawer';
import { shareStandIns } from './share/standIns';

const real = createPorts();
const ports = {
  ...real,
  ...classStandIns(real),
  ...shareStandIns(real),
  ...cloudStandIns(real),
  ...companionStandIns(),
};

registerRootComponent(createApp(ports, Drawer));
