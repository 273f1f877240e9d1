import sharp from 'sharp';

export function fileForm(content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'upload');
  return form;
}

/** A sharp picture of one colour. */
export const plainPicture = (background, width = 64, height = width) =>
  sharp({ create: { width, height, channels: 4, background } });
