import { wordsOf } from '@lukluk/domain/text/fold';

// Whole words, English and French, folded and singular. The first line that fits wins, so "Garden
// tools" are of the garden, and "Pet food" is for pets.
const ICONS = Object.entries({
  'paw-outline': 'pet|animal|animau|animalerie|livestock|betail',
  'happy-outline': 'baby|bebe|kid|children|enfant|toy|jouet|game|jeu',
  'shield-checkmark-outline': 'safety|security|securite|ppe|protection',
  'boat-outline': 'marine|boat\\w*|bateau|nautisme|outboard|diving|plongee|snorkel\\w*',
  'fish-outline': 'fish\\w*|seafood|poisson\\w*|peche|tackle',
  'car-outline': 'car|auto|automo\\w+|vehic\\w+|voiture|tyre|pneu',
  'leaf-outline': 'garden\\w*|jardin\\w*|farm\\w*|agri\\w+|plante?|seed|vegetable|legume|kava',
  'brush-outline': 'brush|brushe|pinceau|roller|art|craft|artisanat',
  'color-fill-outline': 'paint\\w*|peinture|varnish|verni|primer|coating',
  'flask-outline': 'adhesi\\w+|glue|colle|sealant|mastic|chemical|oil|huile|solvent',
  'sunny-outline': 'solar|solaire|beach|plage|outdoor|exterieur',
  'bulb-outline': 'light|lighting|lampe?|bulb|eclairage|ampoule|luminaire',
  'flash-outline': 'electric\\w*|electrique|power|cable|batter\\w+|pile',
  'water-outline': 'plumbing|plomberie|pipe|tuyau|tap|robinet\\w*|water|eau|bath\\w*|sanitaire',
  'flame-outline': 'gas|gaz|fuel|welding|soudure|camping|barbecue',
  'hammer-outline': 'tool|outil\\w*|hammer|nail|clou',
  'cog-outline': 'fixing|fasten\\w+|fixation|bolt|boulon\\w*|screw|vis|visserie|part|machine\\w*',
  'key-outline': 'lock|serrure\\w*|door|porte|window|fenetre',
  'link-outline': 'rope|cord\\w+|chaine?|wire|fenc\\w+|cloture',
  'layers-outline': 'timber|lumber|\\w*wood|bois|board|steel|acier|floor\\w*|tile|carrelage',
  'business-outline': 'building|construction|materiau|cement|ciment|concrete|beton|ma[sc]on\\w+',
  'construct-outline': 'hardware|quincaillerie|bricolage|diy',
  'footsteps-outline': 'shoe|boot|footwear|chaussure|sandale?',
  'shirt-outline': 'cloth\\w+|\\w*wear|apparel|fashion|vetement|mode|shirt|fabric|tissu',
  'sparkles-outline': 'clean\\w+|laundry|entretien|menage|beaut[ey]|hygiene|toiletrie|soap|savon',
  'medkit-outline': 'health|sante|pharmac\\w+|medic\\w+|aid',
  'snow-outline': 'frozen|surgele|chilled|ice|glace|cooling|clim\\w+',
  'wine-outline': 'drink|beverage|boisson|wine|vin|beer|biere|liquor|alco\\w+|juice|jus',
  'cafe-outline': 'coffee|cafe|tea|breakfast',
  'egg-outline': 'dairy|egg|oeuf|lait\\w*|cremerie',
  'nutrition-outline': 'fruit|fresh|frais|produce',
  'restaurant-outline': 'kitchen\\w*|cuisine|meat|viande|boucherie|bakery|bread|boulangerie',
  'basket-outline': 'food|grocer\\w+|pantry|epicerie|aliment\\w*|rice|riz|tin|conserve|snack',
  'laptop-outline': 'computer|informatique|electroni\\w+|\\w*phone|tv|printer|imprimante',
  'book-outline': 'book|livre|cahier|school|scolaire|ecole',
  'pencil-outline': 'stationery|papeterie|office|bureau|pen|stylo|writing|ecriture|papi?er',
  'bed-outline': 'furniture|meuble|mobilier|bed\\w*|literie',
  'home-outline': 'roof\\w*|toiture|tole|gutter\\w*|home\\w*|house\\w*|maison|appliance',
  'football-outline': 'sport\\w*|leisure|loisir',
  'gift-outline': 'gift|cadeau|souvenir|party|fete',
}).map(([icon, words]) => ({ icon, words: new RegExp(`\\b(${words})[sx]?\\b`) }));

function iconFitting({ nameEn, nameFr }) {
  const names = wordsOf([nameEn, nameFr].join(' ')).join(' ');
  return ICONS.find(({ words }) => words.test(names))?.icon;
}

/** For the last category of a path: an icon that fits its name, or else that of one above it. */
export const categoryIcon = (path) => path.map(iconFitting).findLast(Boolean) ?? 'cube-outline';
