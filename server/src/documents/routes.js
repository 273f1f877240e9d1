export const documentRoutes = () => [];
