/** On Android a modal need not wait for another. See the twins for iOS and the web. */
export const useModalTurn = () => true;
