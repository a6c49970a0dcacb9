// The router wraps the web app in this provider for <Head>, which the app never uses.
export const HelmetProvider = ({ children }) => children;
