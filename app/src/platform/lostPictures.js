/** Only Android restarts an app while its camera or picker is open. */
export const canLosePictures = false;

export const findLostPictures = async () => [];
