import type { Schemas } from '../../api/types';

export const MAX_DESCRIPTION_LENGTH = 300;

interface DescriptionField {
  name: 'vehicleDescription' | 'goodsDescription';
  label: string;
  placeholder: string;
  emptyMessage: string;
}

/** The services that require a description. */
export const descriptionFields: Partial<Record<Schemas['Service'], DescriptionField>> = {
  towing: {
    name: 'vehicleDescription',
    label: 'Vehicle',
    placeholder: 'Silver Toyota Corolla, won’t start',
    emptyMessage: 'Describe the vehicle, so the driver brings the right truck.',
  },
  cargo: {
    name: 'goodsDescription',
    label: 'Goods',
    placeholder: 'A fridge, a sofa and 6 boxes',
    emptyMessage: 'Describe the goods, so the driver knows they will fit.',
  },
};
