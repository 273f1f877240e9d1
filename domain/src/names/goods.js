// What the reader knows of kinds of goods. Each list is in English, and the trade words carry it
// to other spellings and languages.
import { onFirstUse } from './remember.js';
import { stemsOf } from './stems.js';
import { allPhrases, phraseOf } from './tradeWords.js';

/** A test for the terms that mean one of these phrases. */
function anyOf(list) {
  const phrases = list.split(',').map(stemsOf);
  const keys = new Set(phrases.map((stems) => stems.join(' ')));
  const known = onFirstUse(
    () => new Set(phrases.flatMap((stems) => phraseOf(stems)?.meaningsIn.en ?? [])),
  );
  return ({ key, meanings }) => keys.has(key) || meanings.some((meaning) => known().has(meaning));
}

/** A test for the terms that mean one of these words or a kind of it, as a claw hammer is a hammer. */
function anyKindOf(list) {
  const stems = new Set(stemsOf(list));
  const known = onFirstUse(() => {
    const kinds = allPhrases().filter((phrase) => stems.has(phrase.stems.at(-1)));
    return new Set(kinds.flatMap(({ meaningsIn }) => meaningsIn.en ?? []));
  });
  return (term) =>
    stems.has(term.head.stem) || term.meanings.some((meaning) => known().has(meaning));
}

/** Parts, accessories and forms. Beside another thing, they are what is sold. */
export const isPart = anyOf(`
  adaptor, bit, blade, bracket, cap, cartridge, charger, cleaner, clip, connector, cover, disc,
  dispenser, filter, fitting, foam, glass, guard, handle, head, holder, hook, key, kit, lid, liner,
  mount, nozzle, pad, powder, rack, refill, remover, seed, spray, stand, strap`);

/** Places and uses. Beside another thing, they say what it is for. */
export const isPurpose = anyOf(`
  bathroom, bilge, boat, car, ceiling, cleaning, concrete, diving, fence, fishing, floor, garden,
  household, kitchen, office, packaging, plumbing, roof, rust, school, slab, wall`);

/** Goods that are named after something which they are not: peanut butter is no butter. */
export const isNamedAfterAnother = anyOf(`
  baking soda, caustic soda, chicken wire, coconut cream, coconut milk, coffee bean, cotton wool,
  desk globe, ginger beer, glue gun, grease gun, ice block, ice cream, peanut butter, power board,
  salt lick, shaving cream, soldering iron, spring onion, steel wool, sticking plaster,
  sweet potato, toilet paper, washing soda`);

export const ANOTHER_IN_THE_PLURAL = new Set(
  stemsOf('chips glasses greens plasters shorts spirits tights'),
);

const isMadeFromFood = anyOf('cordial, jam, juice, oil, sauce, syrup, vinegar');
const isForFluids = anyOf('filter, hose, pipe, pump, tank');
const isFluid = anyOf('air, diesel, fuel, gas, petrol, water');
const isEngine = anyOf('chainsaw, engine, outboard');
const isFood = ({ meanings }) => meanings.some(({ trade }) => trade === 'grocery');

/** Whether two things make sense only with the first as what is sold: "Juice apple", "Pump water". */
export const isTillOrder = (first, last) =>
  isForFluids(first)
    ? isFluid(last)
    : isMadeFromFood(first) && (isEngine(last) || (isFood(last) && !isMadeFromFood(last)));

/** Goods whose weight or volume is their size: two 4 kg anchors are no 8 kg anchor. */
export const isSizedByAmount = anyKindOf(`
  anchor axe backpack bag barrel basin basket bin blender bottle bowl box bucket can chainsaw
  compressor container cooker cooler cup cylinder dispenser drum dryer dumbbell engine extinguisher
  flask freezer fridge fryer glass gun hammer hatchet heater hoist jack jar jerrycan jug kettle line
  lure machine mallet mattock microwave mixer motor mower mug oven pan pick pot pump saucepan scale
  sinker sprayer stand suitcase syringe tank teapot thermos tray trolley tub urn wheelbarrow winch`);

/** Goods that are cut from a roll, so that two of 50 m do for one of 100 m. */
export const isSoldByLength = anyKindOf(`
  braid cable chain cloth fabric film foil hose line mesh netting ribbon rope string tape thread
  twine wire wrap`);

/** Those among them that come ready made, with ends. */
export const isMadeToLength = anyOf(`
  extension lead, tape measure, jumper lead, usb, hdmi, ethernet, charger, charging, shower`);

/** The pieces of a set differ, so two sets of 20 are no set of 40. */
export const isSet = anyKindOf('set kit puzzle');

const SHEET_GOODS = 'board cement glass hardboard iron mdf mesh panel plywood sandpaper sheet';
const PAIRED_GOODS = `boot fin flop glasses glove goggles jeans pliers sandal scissors shoe shorts sock
  sunglasses trousers`;

// The words by which some goods are counted, which add nothing to their names.
const OWN_UNITS = new Map(
  [
    ['sheet sht feuille plaque panneau', SHEET_GOODS],
    ['pair pr paire', PAIRED_GOODS],
    ['bar barre tablette', 'chocolate soap'],
    ['loaf', 'bread'],
    ['ream ramette rame', 'paper'],
    ['roll rouleau', 'tape'],
    ['cartridge cartouche', 'grease sealant silicone'],
  ].flatMap(([units, goods]) => {
    const test = anyKindOf(goods);
    return stemsOf(units).map((stem) => [stem, test]);
  }),
);

/** The test for the goods that a term counts, as "sheets" does plywood, if it counts any. */
export const goodsCountedBy = (term) => OWN_UNITS.get(term.key);

/** Goods whose measures come in a fixed order: an 8 × 10 screw is no 10 × 8 one. */
export const isMeasuredInOrder = anyKindOf('blind bolt curtain louvre pin rivet screw tee window');

const isFitted = anyKindOf('bearing bit key nut socket spanner wrench');
const isAdjustable = anyOf('adjustable spanner, pipe wrench');

/** Goods that must fit exactly: a 1" spanner does not do for a 25 mm one. */
export const mustFitExactly = (term) => isFitted(term) && !isAdjustable(term);
