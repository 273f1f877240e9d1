/** The addresses of a shop's WhatsApp chat and Facebook page. Null for one that it has not given. */
export const shopLinks = ({ whatsapp, facebook }) => ({
  whatsapp: whatsapp ? `https://wa.me/${whatsapp.replace(/\D/g, '')}` : null,
  facebook: facebook || null,
});
