export type ClassPorts = object;
