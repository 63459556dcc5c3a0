export type SharePorts = object;
