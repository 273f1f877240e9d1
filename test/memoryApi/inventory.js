export const inventoryHandlers = () => [];
