// All of these shops are invented. Each one's products are in ../catalogs, under its slug.
// A deal's `days` count from today; pictures are names from the Noto Emoji set.
// The large one, pandanusTradeCentre.js, is seeded apart.
import { banyanHardware } from './banyanHardware.js';
import { coralBuilders } from './coralBuilders.js';
import { lagoonGrocer } from './lagoonGrocer.js';
import { papeterieDuPort } from './papeterieDuPort.js';
import { reefSupplies } from './reefSupplies.js';
import { tamtamTraders } from './tamtamTraders.js';
import { yasurOutfitters } from './yasurOutfitters.js';

export const DEMO_SHOPS = [
  banyanHardware,
  lagoonGrocer,
  tamtamTraders,
  reefSupplies,
  coralBuilders,
  papeterieDuPort,
  yasurOutfitters,
];
