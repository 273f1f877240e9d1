export const CHANGE_ICONS = {
  import: 'cloud-upload-outline',
  translation: 'language-outline',
  photos: 'images-outline',
  prices: 'cash-outline',
  move: 'folder-open-outline',
  hide: 'eye-off-outline',
  show: 'eye-outline',
  group: 'albums-outline',
  feature: 'star',
  unfeature: 'star-outline',
  deal: 'pricetag-outline',
  delete: 'trash-outline',
};
