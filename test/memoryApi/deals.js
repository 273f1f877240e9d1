export const dealsHandlers = () => [];
