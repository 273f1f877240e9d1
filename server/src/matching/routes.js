export const matchingRoutes = () => [];
