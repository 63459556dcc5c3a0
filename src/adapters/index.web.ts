export { createPorts } from './browser';
