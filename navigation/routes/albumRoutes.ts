export const albumRoutes = {}
