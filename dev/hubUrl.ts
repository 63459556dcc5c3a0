const DEV_HUB_PORT_OFFSET = 2;

/** The stand-in network and cloud folder listen two ports above the app. */
export const hubUrl = `${location.protocol}//${location.hostname}:${Number(location.port) + DEV_HUB_PORT_OFFSET}`;
