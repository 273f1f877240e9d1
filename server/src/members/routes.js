export const memberRoutes = () => [];
