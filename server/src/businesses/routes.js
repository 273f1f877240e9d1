export const businessRoutes = () => [];
