export const recordRoutes = {}
