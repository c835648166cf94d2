/** Every file in app/ is a route. Jest cannot evaluate `require.context`, so it is kept apart. */
export const routeContext = require.context('../app', true, /\.tsx$/);
