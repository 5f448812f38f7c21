export const publicRoutes = {}
