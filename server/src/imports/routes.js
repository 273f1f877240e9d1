export const importRoutes = () => [];
