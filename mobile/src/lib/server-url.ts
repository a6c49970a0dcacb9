/** The school's server, fixed when the app is built. It has no trailing slash. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '');
