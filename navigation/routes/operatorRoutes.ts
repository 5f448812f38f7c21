export const operatorRoutes = {}
