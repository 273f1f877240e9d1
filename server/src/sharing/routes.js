export const sharingRoutes = () => [];
