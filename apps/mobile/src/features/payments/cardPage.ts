import { getAdapters } from '../../adapters';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';

export const CARD_RETURN_URL = 'soako://card-payment';

export async function openCardPage(url: string): Promise<void> {
  await getAdapters().system.openInAppBrowser(url, CARD_RETURN_URL);
  await queryClient.invalidateQueries({ queryKey: queryKeys.payments });
}
