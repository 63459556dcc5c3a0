export { createPorts } from './phone';
