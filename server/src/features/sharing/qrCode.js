import QRCode from 'qrcode';
import sharp from 'sharp';

const SIDE_PIXELS = 1000;

/** Black on white, and readable with a quarter of it lost: posters fade and tear. */
export async function qrCodePng(link) {
  // Drawn at a pixel a square, since qrcode draws on the event loop and sharp enlarges off it.
  const squares = await QRCode.toBuffer(link, { errorCorrectionLevel: 'Q', scale: 1 });
  return sharp(squares)
    .resize({ width: SIDE_PIXELS, kernel: 'nearest' })
    .removeAlpha()
    .toColourspace('b-w')
    .png()
    .toBuffer();
}
