export const storefrontHandlers = () => [];
