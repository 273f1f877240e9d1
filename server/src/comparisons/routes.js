export const comparisonRoutes = () => [];
