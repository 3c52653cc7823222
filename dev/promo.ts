export const DEV_PROMO_PORT = 8787;
export const DEV_PROMO_SECRET = 'for-development-only-0123456789abcdef';
