import sharp from 'sharp';

export function fileForm(content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'upload');
  return form;
}

/** A sharp picture of one colour. */
export const plainPicture = (background, width = 64, height = width) =>
  sharp({ create: { width, height, channels: 4, background } });

let picturesMade = 0;

/** The bytes of a picture unlike any before it. */
export const newPicture = () => plainPicture('teal', ++picturesMade, 1).png().toBuffer();

/** Uploads a picture for a shop, and gives its address. */
export async function addPicture({ id, owner }, bytes) {
  const form = fileForm(bytes ?? (await newPicture()));
  return (await owner.post(`/media?businessId=${id}`, form)).url;
}
