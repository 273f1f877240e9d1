/** Only iOS makes one modal wait for another: see useModalTurn.ios.js. */
export const useModalTurn = () => true;
