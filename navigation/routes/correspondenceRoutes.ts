export const correspondenceRoutes = {}
