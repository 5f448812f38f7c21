export const pointRoutes = {}
