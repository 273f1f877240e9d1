export const translationRoutes = () => [];
