import { serviceLabels, type ServiceSelection } from './services';
import {
  debrisSizes,
  debrisTypeLabels,
  formatSupplyQuantity,
  rubbishSizes,
  supplyItems,
  tankSizes,
  type Variant,
} from './variants';

export interface DetailField {
  label: string;
  value: string;
}

/** "Small rubbish pickup" or "Sand, 2 trips". */
export function describeBooking({ service, details }: ServiceSelection): string {
  const { size, item, quantity, tankSize, debrisType } = details;
  const { title } = serviceLabels[service];
  if (item && quantity)
    return `${supplyItems[item].label}, ${formatSupplyQuantity(item, quantity)}`;
  if (tankSize) return `${tankSizes[tankSize].label} sewage tank`;
  if (debrisType) return `${debrisTypeLabels[debrisType]} debris`;
  if (size) return `${rubbishSizes[size].label} ${title.toLowerCase()}`;
  return title;
}

function describeVariant({ label, unit }: Variant): string {
  return `${label} · ${unit}`;
}

/** Everything that the customer chose or typed for the service. */
export function listDetailFields({ service, details }: ServiceSelection): DetailField[] {
  const { size, item, quantity, tankSize, debrisType } = details;
  const sizes = service === 'debris' ? debrisSizes : rubbishSizes;
  return omitEmptyFields({
    Item: item && supplyItems[item].label,
    Quantity: item && quantity ? formatSupplyQuantity(item, quantity) : undefined,
    Type: debrisType && debrisTypeLabels[debrisType],
    Size: size && describeVariant(sizes[size]),
    Tank: tankSize && describeVariant(tankSizes[tankSize]),
    Vehicle: details.vehicleDescription,
    Goods: details.goodsDescription,
    Contactless: service === 'contactless' ? 'Bins left outside' : undefined,
  });
}

export function omitEmptyFields(valuesByLabel: Record<string, string | undefined>): DetailField[] {
  return Object.entries(valuesByLabel).flatMap(([label, value]) => (value ? { label, value } : []));
}
