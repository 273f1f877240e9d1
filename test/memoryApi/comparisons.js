export const comparisonsHandlers = () => [];
