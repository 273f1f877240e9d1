import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { Confirmation } from './confirm';
import { Overlay } from './Overlay';
import { Toast } from './toast';

const useLayers = create(() => ({ ids: [] }));

/**
 * Draws toasts and confirmations. The app has one, and so has each open sheet, since nothing outside
 * a modal can be shown over it. Only the topmost draws.
 */
export function MessageLayer() {
  const id = useId();
  const isTopmost = useLayers(({ ids }) => ids.at(-1) === id);

  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!isTopmost) return null;
  return (
    <>
      <Toast />
      <Confirmation />
    </>
  );
}

/** A bottom sheet, or a dialog in a wide window. Its content is mounted only while it is open. */
export function Sheet({ visible = true, ...props }) {
  // A modal would otherwise stay up over the screen that a link in it opens.
  const isFocused = useIsFocused();
  return visible && isFocused ? <Overlay above={<MessageLayer />} {...props} /> : null;
}
