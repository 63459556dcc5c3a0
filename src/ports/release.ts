export type ReleasePorts = object;
