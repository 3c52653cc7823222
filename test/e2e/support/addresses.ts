export const PORTS = { dev: 18081, release: 18082, promo: 18787 };
export const DEV_URL = `http://127.0.0.1:${PORTS.dev}`;
export const RELEASE_URL = `http://127.0.0.1:${PORTS.release}`;
export const PROMO_URL = `http://127.0.0.1:${PORTS.promo}`;
