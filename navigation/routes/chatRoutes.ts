export const chatRoutes = {}
