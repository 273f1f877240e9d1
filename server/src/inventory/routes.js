export const inventoryRoutes = () => [];
