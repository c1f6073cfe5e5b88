/** The route files. Metro resolves this call at build time. */
export const routeContext = require.context('./app');
