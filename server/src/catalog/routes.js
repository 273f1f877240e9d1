export const catalogRoutes = () => [];
