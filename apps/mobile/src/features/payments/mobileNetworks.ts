import type { Schemas } from '../../api/types';
import { parsePhoneNumber } from '../../lib/phone';

type Network = Schemas['MobileNetwork'];

interface NetworkInfo {
  name: string;
  productName: string;
  /** The two digits after +233. */
  prefixes: string[];
  approvalSteps: string[];
}

const PIN_STEP = 'Enter your PIN and approve';

export const NETWORKS = ['mtn', 'telecel', 'at'] as const satisfies Network[];

export const mobileNetworks: Record<Network, NetworkInfo> = {
  mtn: {
    name: 'MTN',
    productName: 'MTN MoMo',
    prefixes: ['24', '25', '53', '54', '55', '59'],
    approvalSteps: ['Dial *170#', 'Choose My Wallet, then My Approvals', PIN_STEP],
  },
  telecel: {
    name: 'Telecel',
    productName: 'Telecel Cash',
    prefixes: ['20', '50'],
    approvalSteps: ['Dial *110#', 'Open your pending approvals', PIN_STEP],
  },
  at: {
    name: 'AT',
    productName: 'AT Money',
    prefixes: ['23', '26', '27', '56', '57'],
    approvalSteps: ['Dial *110#', 'Open your pending approvals', PIN_STEP],
  },
};

/** Only a suggestion, because a number can move to another network. */
export function suggestNetwork(phoneText: string): Network | undefined {
  const prefix = parsePhoneNumber(phoneText)?.slice('+233'.length, '+233'.length + 2) ?? '';
  return NETWORKS.find((network) => mobileNetworks[network].prefixes.includes(prefix));
}
