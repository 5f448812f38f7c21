export const rosterRoutes = {}
