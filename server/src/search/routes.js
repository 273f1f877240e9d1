export const searchRoutes = () => [];
