/** A stored number as Vanuatu writes it: "+678 555 1234", "+678 22345". Others are left whole. */
export const formatPhone = (phone) =>
  phone.replace(/^\+678(\d{3})(\d{4})$/, '+678$1 $2').replace(/^\+678/, '+678 ');
