import type { JSX } from 'react';
import { Chip, type ChipProps } from '../../components/indicators/Chip';
import { Row } from '../../components/layout/Row';

export interface FactChipsProps {
  facts: ChipProps[];
}

export function FactChips({ facts }: FactChipsProps): JSX.Element {
  return (
    <Row gap="xs" wrap>
      {facts.map(fact => (
        <Chip key={fact.label} {...fact} />
      ))}
    </Row>
  );
}
