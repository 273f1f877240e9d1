export const quotesHandlers = () => [];
