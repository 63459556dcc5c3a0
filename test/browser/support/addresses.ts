const first = Number(process.env.TEST_PORT ?? 18080);

export const PORTS = { app: first, dev: first + 1, share: first + 2, hub: first + 3 };

/** The production build. */
export const APP_URL = `http://localhost:${PORTS.app}`;
/** The dev entry point, with its stand-ins and drawer. */
export const DEV_URL = `http://localhost:${PORTS.dev}`;
export const SHARE_URL = `http://localhost:${PORTS.share}`;
