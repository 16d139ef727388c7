import { getAdapters } from '../adapters';
import { showToast } from './Toast';

export async function copyReference(reference: string): Promise<void> {
  await getAdapters().system.copyText(reference);
  showToast('Reference copied');
}
