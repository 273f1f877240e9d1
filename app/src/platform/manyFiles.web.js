import { useIsFocused } from '@react-navigation/native';
import { fromEvent } from 'file-selector';
import { useEffect, useEffectEvent, useState } from 'react';

export const canDropFiles = true;

const filesOf = async (event) =>
  (await fromEvent(event)).map((file) => ({
    file,
    uri: URL.createObjectURL(file),
    name: file.name,
    folder: file.relativePath.replace(/^\./, '').split('/').at(-2),
    size: file.size,
    mimeType: file.type,
  }));

// Expo's pickers take no folder, and open every picture before they answer.
const pick = (settings) =>
  new Promise((resolve) => {
    Object.assign(document.createElement('input'), {
      type: 'file',
      onchange: (event) => resolve(filesOf(event)),
      oncancel: () => resolve([]),
      ...settings,
    }).click();
  });

export const pickPhotoFiles = () => pick({ accept: 'image/*', multiple: true });

export const pickFolder = () => pick({ webkitdirectory: true });

/**
 * Hands `onDrop` a promise of the files and folders dropped anywhere on this screen. Returns whether
 * some are being held over it.
 */
export function useDroppedFiles(onDrop) {
  const isFocused = useIsFocused();
  const [isOver, setOver] = useState(false);
  const follow = useEffectEvent((event) => {
    if (!event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    setOver(event.type === 'dragover' || Boolean(event.relatedTarget));
    if (event.type === 'drop') onDrop(filesOf(event));
  });
  useEffect(() => {
    if (!isFocused) return undefined;
    const listening = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop']) {
      addEventListener(type, (event) => follow(event), { signal: listening.signal });
    }
    return () => listening.abort();
  }, [isFocused]);
  return isOver;
}
