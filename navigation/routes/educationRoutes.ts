export const educationRoutes = {}
