/** Android makes no modal wait for another, as iOS and the web do. */
export const useModalTurn = () => true;
