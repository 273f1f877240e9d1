export const quoteRoutes = () => [];
