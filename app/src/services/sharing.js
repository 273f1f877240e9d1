import { pathOf } from '@lukluk/domain/api/endpoint';
import { getShopPoster, getShopQrCode } from '@lukluk/domain/sharing/endpoints';
import { shopPath } from '@lukluk/domain/sharing/links';
import { useApi } from '../api/ApiContext';
import { useSaveDocument } from './documents';
import { useDownload } from './downloads';

export const useShopLink = (shop) => useApi().urlOf(shopPath(shop));

export const qrCodePath = ({ slug }) => `/api${pathOf(getShopQrCode, { idOrSlug: slug })}`;

export const useSaveQrCode = ({ slug }) => useDownload(getShopQrCode, { idOrSlug: slug });

export const useSavePoster = ({ id }) => useSaveDocument(getShopPoster, { businessId: id });
