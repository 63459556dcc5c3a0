export type MediaPorts = object;
