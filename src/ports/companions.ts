export type CompanionPorts = object;
