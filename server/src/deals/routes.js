export const dealRoutes = () => [];
