// Each mail is its subject, then its paragraphs. The last one introduces the link.
const en = {
  submitted: ({ shopper, phone, shop, reference, items }) => [
    `New quote request ${reference} from ${shopper}`,
    `${shopper} (${phone}) asks ${shop} for a quotation:`,
    items,
    'Read the request and reply:',
  ],
  accepted: ({ shopper, phone, shop, reference, total }) => [
    `${shopper} accepted quotation ${reference}`,
    `${shopper} accepted the quotation of ${total} from ${shop}.`,
    `Call ${phone} to arrange payment and the handover.`,
    'See the order:',
  ],
  declined: ({ shopper, shop, reference, total }) => [
    `${shopper} declined quotation ${reference}`,
    `${shopper} declined the quotation of ${total} from ${shop}. There is nothing more to do.`,
    'See the request:',
  ],
  cancelled: ({ shopper, shop, reference }) => [
    `${shopper} cancelled request ${reference}`,
    `${shopper} no longer needs a quotation from ${shop}. There is nothing more to do.`,
    'See the request:',
  ],
  quoted: ({ shop, reference, total, lastDay }) => [
    `Your quotation ${reference} from ${shop}`,
    `${shop} offers a total of ${total}, valid until ${lastDay}.`,
    'Read the quotation, then accept or decline it:',
  ],
  corrected: ({ shop, reference, total, lastDay }) => [
    `${shop} corrected quotation ${reference}`,
    `${shop} now offers a total of ${total}, valid until ${lastDay}.`,
    'See what changed, then accept or decline:',
  ],
  cannotSupply: ({ shop, reference }) => [
    `${shop} cannot supply request ${reference}`,
    `${shop} has none of the items that you asked for.`,
    'Read the reply, or ask other shops:',
  ],
};

const fr = {
  submitted: ({ shopper, phone, shop, reference, items }) => [
    `Nouvelle demande de devis ${reference} de ${shopper}`,
    `${shopper} (${phone}) demande un devis à ${shop} :`,
    items,
    'Lire la demande et y répondre :',
  ],
  accepted: ({ shopper, phone, shop, reference, total }) => [
    `${shopper} a accepté le devis ${reference}`,
    `${shopper} a accepté le devis de ${total} établi par ${shop}.`,
    `Appelez le ${phone} pour convenir du paiement et de la remise des articles.`,
    'Voir la commande :',
  ],
  declined: ({ shopper, shop, reference, total }) => [
    `${shopper} a refusé le devis ${reference}`,
    `${shopper} a refusé le devis de ${total} établi par ${shop}. Vous n’avez rien à faire.`,
    'Voir la demande :',
  ],
  cancelled: ({ shopper, shop, reference }) => [
    `${shopper} a annulé la demande ${reference}`,
    `${shopper} n’a plus besoin du devis demandé à ${shop}. Vous n’avez rien à faire.`,
    'Voir la demande :',
  ],
  quoted: ({ shop, reference, total, lastDay }) => [
    `Votre devis ${reference} de ${shop}`,
    `${shop} vous propose un total de ${total}, valable jusqu’au ${lastDay}.`,
    'Lire le devis, puis l’accepter ou le refuser :',
  ],
  corrected: ({ shop, reference, total, lastDay }) => [
    `${shop} a corrigé le devis ${reference}`,
    `${shop} vous propose désormais un total de ${total}, valable jusqu’au ${lastDay}.`,
    'Voir ce qui a changé, puis accepter ou refuser :',
  ],
  cannotSupply: ({ shop, reference }) => [
    `${shop} ne peut pas donner suite à la demande ${reference}`,
    `${shop} ne dispose d’aucun des articles demandés.`,
    'Lire la réponse, ou demander à d’autres boutiques :',
  ],
};

export const WORDING = { en, fr };
