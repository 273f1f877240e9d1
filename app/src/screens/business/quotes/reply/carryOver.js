// A turned tablet or a resized window takes the reply away, since each width has its own layout.
import { useFocusEffect } from '@react-navigation/native';
import { Dimensions, useWindowDimensions } from 'react-native';

let interruptedId;

/** The id of the request whose reply was being typed, for the new layout to open. */
export const interruptedReply = () => interruptedId;

/** Hands what is typed over to the new layout's form, which restores the draft with no question. */
export function useCarryOver({ id }, { dirty, draft }) {
  const { width } = useWindowDimensions();
  useFocusEffect(() => {
    if (interruptedId === id) {
      interruptedId = undefined;
      if (draft.isOffered && !dirty) draft.restore();
    }
    return () => {
      if (dirty && Dimensions.get('window').width !== width) interruptedId = id;
    };
  });
}
