// A web address, Expo Go's `exp://host/--/`, or the app's own scheme, which has no host.
const BEFORE_PATH = /^(?:(?:https?|exps?):\/\/[^/?]*(?:\/--)?|[\w+.-]+:)\/*/;

/** The route that a link opens, with its query. */
export const routeOfLink = (url: string): string => url.replace(BEFORE_PATH, '/');
