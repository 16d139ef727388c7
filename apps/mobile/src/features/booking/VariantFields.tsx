import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { updateDraft } from '../../stores/bookingDraft';
import { serviceTints } from '../../theme';
import { Chip, Icon, Row, SectionLabel, VehicleTile, type IconName } from '../../ui';
import {
  debrisSizes,
  debrisTypeLabels,
  formatSupplyQuantity,
  getVehicleKind,
  rubbishSizes,
  supplyItems,
  tankSizes,
  type ServiceSelection,
} from '../services';
import { QuantityStepper } from './QuantityStepper';
import { VariantPicker } from './VariantPicker';

const DEBRIS_TYPES: Schemas['DebrisType'][] = ['home', 'glass', 'construction'];
const TANK_ICON_COUNTS = { small: 1, medium: 2, large: 3 };
const SIZE_ICON_COUNTS = { small: 1, large: 2 };

/** The priced choices of a service. Towing and cargo have none. */
export function VariantFields({ service, details }: ServiceSelection): ReactElement | null {
  const changeDetails = (changes: Schemas['BookingDetails']): void =>
    updateDraft({ details: { ...details, ...changes } });
  const renderIcons = (name: IconName, count: number): ReactElement[] =>
    Array.from({ length: count }, (_, index) => (
      <Icon key={index} name={name} size={24} color={serviceTints[service]} />
    ));
  const { size, item = 'sand', quantity = 1, tankSize, debrisType } = details;
  const sizeProps = {
    label: 'How much?',
    service,
    value: size,
    onChange: (value: Schemas['Size']) => changeDetails({ size: value }),
  };

  switch (service) {
    case 'rubbish':
    case 'contactless':
      return (
        <VariantPicker
          {...sizeProps}
          variants={rubbishSizes}
          renderGraphic={(value) => renderIcons('trash', SIZE_ICON_COUNTS[value])}
        />
      );
    case 'supply':
      return (
        <>
          <VariantPicker
            label="What do you need?"
            service={service}
            variants={supplyItems}
            renderGraphic={(value) => (
              <VehicleTile kind={getVehicleKind({ service, details: { item: value } })} />
            )}
            value={item}
            onChange={(value) => changeDetails({ item: value })}
          />
          <QuantityStepper
            quantity={quantity}
            description={formatSupplyQuantity(item, quantity)}
            onChange={(value) => changeDetails({ quantity: value })}
          />
        </>
      );
    case 'sewage':
      return (
        <VariantPicker
          label="How big is the tank?"
          service={service}
          variants={tankSizes}
          renderGraphic={(value) => (
            <Row gap="none" justify="center" style={{ width: 72 }}>
              {renderIcons('water', TANK_ICON_COUNTS[value])}
            </Row>
          )}
          value={tankSize}
          onChange={(value) => changeDetails({ tankSize: value })}
        />
      );
    case 'debris':
      return (
        <>
          <SectionLabel>What kind?</SectionLabel>
          <Row role="radiogroup" aria-label="Kind of debris" gap="sm" wrap>
            {DEBRIS_TYPES.map((type) => (
              <Chip
                key={type}
                label={debrisTypeLabels[type]}
                selected={type === debrisType}
                onPress={() => changeDetails({ debrisType: type })}
              />
            ))}
          </Row>
          <VariantPicker
            {...sizeProps}
            variants={debrisSizes}
            rulePrefix={`${debrisType}_`}
            renderGraphic={(value) => renderIcons('cube', SIZE_ICON_COUNTS[value])}
          />
        </>
      );
    case 'towing':
    case 'cargo':
      return null;
  }
}
