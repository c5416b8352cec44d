// Named here, not left to the router's default, so that the dev root finds the same folder.
export const routes = require.context('../app');
