export const translationHandlers = () => [];
