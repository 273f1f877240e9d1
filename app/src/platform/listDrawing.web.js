import { InteractionManager } from 'react-native';

const FRAME_MS = 16;

/**
 * A FlatList draws its next rows when the browser is idle, which after a turn of the wheel can take
 * seconds. Given a deadline, react-native-web waits for a timer instead.
 */
export const drawListsPromptly = () => InteractionManager.setDeadline(FRAME_MS);
