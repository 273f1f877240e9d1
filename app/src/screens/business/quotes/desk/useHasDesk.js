import { useLayout } from '../../../../components/kit';

// Narrower than this, the inbox would leave the table no room for its names.
const ROOM_FOR_BOTH = 1180;

/** Whether requests open in the inbox's own screen, with a table for the reply. */
export const useHasDesk = () => useLayout().isWide;

export const useHasRoomForBoth = () => useLayout().width >= ROOM_FOR_BOTH;
