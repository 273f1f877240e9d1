import { tooLarge } from './problem.js';

export const MEGABYTE = 1024 * 1024;

export const fileTooLarge = (maxMegabytes) =>
  tooLarge('file_too_large', `The file is over ${maxMegabytes} MB.`, { maxMegabytes });
