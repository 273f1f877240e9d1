// Everyday words of the trades that mean the same, in English and French, folded and singular.
// They let a French list find the goods of a shop that writes only English. "+" joins a phrase.

const QUALITIES = `
  black blk noir, white wht blanc blanche, blue bleu, red rouge, green vert, yellow jaune,
  grey gray gris, brown brun marron roux, pink rose, clear transparent incolore,
  colour color coloured colored couleur, short court,
  round rond, square carre, flat plat, adult adulte, child children kid enfant, baby bebe,
  waterproof etanche, electric electrical electrique, solar solaire, steel acier, stainless inox,
  galvanised galvanized galv galvanise, brass laiton, copper cuivre, iron fer tole,
  aluminium aluminum alu, wood wooden timber lumber bois, plastic plastique, rubber caoutchouc,
  leather cuir, glass verre, cotton coton, fibreglass fiberglass fibre+verre, fresh frais fraiche,
  frozen surgele congele, dried dry sec seche, tinned canned conserve, ground moulu, whole entier,
  powder powdered poudre, liquid fluid liquide, organic bio biologique, treated traite,
  bag sac sachet, bottle bouteille, cartridge cartouche`;

const HARDWARE = `
  screw vis, nail clou pointe, bolt boulon, nut ecrou, washer rondelle, hinge charniere,
  padlock cadenas, lock serrure, handle poignee manche, hook crochet hamecon, bracket equerre,
  hammer marteau, saw scie, blade lame, screwdriver tournevis, pliers pince, spanner wrench cle,
  drill perceuse foret meche, grinder meuleuse, chainsaw tronconneuse, trowel truelle,
  level niveau, shovel spade pelle, rake rateau, axe hache, knife couteau, ladder echelle,
  machete machette bush+knife, stepladder escabeau, wheelbarrow brouette, bucket seau,
  cement ciment, concrete beton, sand sable, gravel gravier, block bloc parpaing, brick brique,
  tile carrelage, plywood contreplaque, board planche, roof roofing toit toiture,
  corrugated ondule, gutter gouttiere, door porte, window fenetre, fence cloture,
  rebar reinforcing+bar fer+beton, mesh netting grillage, wire fil, pipe hose tuyau, elbow coude,
  tap faucet robinet, valve vanne, tank reservoir citerne cuve, pump pompe, paint peinture,
  varnish vernis, primer appret, thinner diluant, brush pinceau brosse, glue adhesive colle,
  sealant mastic, tape ruban, tarpaulin tarp bache, glove gant, boot botte, helmet casque,
  safety securite, garden jardin arrosage, bulb ampoule, lamp light lampe, switch interrupteur,
  socket prise, torch flashlight torche, battery batterie pile, panel panneau, charger chargeur,
  extension rallonge, lead cord cordon, generator groupe+electrogene, rust rouille`;

const GROCERY = `
  rice riz, flour farine, sugar sucre, salt sel, pepper poivre, oil huile, vinegar vinaigre,
  water eau, milk lait, condensed concentre, butter beurre, cheese fromage, cream creme, egg oeuf,
  yoghurt yogurt yaourt, bread pain, cake gateau, biscuit cookie, noodle nouille, pasta pate,
  coffee cafe, juice jus, beer biere, wine vin, chocolate chocolat, jam confiture, honey miel,
  beef boeuf, chicken poulet, pork porc, lamb agneau, ham jambon, sausage saucisse, wing aile,
  fish poisson, tuna thon, mackerel maquereau, prawn shrimp crevette, tomato tomate, onion oignon,
  garlic ail, potato pomme+terre, bean haricot, corn mais, carrot carotte, apple pomme,
  lemon citron, pineapple ananas, banana banane, strawberry fraise, coconut coco, soy soya soja,
  peanut cacahuete arachide, vegetable legume vegetal, yeast levure, soap savon, bleach javel,
  laundry washing lessive, dishwashing vaisselle, shampoo shampooing, toothpaste dentifrice,
  toilet toilette hygienique, nappy diaper couche, towel serviette, broom balai, candle bougie,
  match allumette, rubbish garbage trash poubelle,
  mosquito moustique, gas gaz`;

const MARINE = `
  boat bateau, anchor ancre, rope corde cordage, chain chaine, shackle manille, buoy bouee,
  paddle pagaie, oar rame aviron, propeller helice, outboard hors+bord, motor engine moteur,
  fuel carburant, petrol essence, filter filtre, grease graisse, spark+plug bougie, tyre tire pneu,
  brake frein, belt courroie, jacket vest gilet, life sauvetage, flare fusee, net filet,
  fishing peche, line ligne, rod canne, reel moulinet, lure leurre, sinker plomb, mask masque,
  snorkel tuba, dive diving plongee, cooler icebox esky glaciere, bilge cale, jerrycan bidon`;

const STATIONERY = `
  paper papier, ream ramette, pen stylo, ballpoint bille, pencil crayon, marker marqueur feutre,
  highlighter surligneur, eraser gomme, ruler regle, scissors ciseaux, stapler agrafeuse,
  staple agrafe, paperclip trombone, notebook carnet, exercise+book cahier, book livre,
  folder chemise, binder classeur, envelope enveloppe, label etiquette, chalk craie,
  calculator calculatrice, scientific scientifique, ink encre,
  printer imprimante, school scolaire ecole, office desk bureau, backpack sac+dos, diary agenda,
  flash+drive cle+usb, keyboard clavier, mouse souris, chair chaise, packing packaging emballage`;

const entriesOf = (list) =>
  list.split(',').map((entry) => entry.match(/\S+/g).map((phrase) => phrase.split('+')));

/** Lists of phrases that name the same thing, each phrase a list of words. */
export const THINGS = [HARDWARE, GROCERY, MARINE, STATIONERY].flatMap(entriesOf);

/** The same, with the words that only describe a thing or its packing. */
export const GLOSSARY = [...THINGS, ...entriesOf(QUALITIES)];
