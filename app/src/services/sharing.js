import { pathOf } from '@lukluk/domain/api/endpoint';
import { getShopPoster, getShopQrCode } from '@lukluk/domain/sharing/endpoints';
import { shopPath } from '@lukluk/domain/sharing/links';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { saveFile } from '../platform/saveFile';

export const useShopLink = (shop) => useApi().urlOf(shopPath(shop));

export const qrCodePath = ({ slug }) => `/api${pathOf(getShopQrCode, { idOrSlug: slug })}`;

function useSaveDownload(endpoint, params) {
  const api = useApi();
  return useMutation({
    mutationFn: async () => saveFile(await api.download(endpoint, { params })),
  });
}

export const useSaveQrCode = ({ slug }) => useSaveDownload(getShopQrCode, { idOrSlug: slug });

export const useSavePoster = ({ id }) => useSaveDownload(getShopPoster, { businessId: id });
