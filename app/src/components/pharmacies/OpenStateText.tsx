import type { Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import { getOpenState, type OpenState } from '@medunitsa/domain/hours/openState';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import type { Tone } from '../../theme';
import { Text } from '../common/Text';
import { formatOpenState } from './openStateLabel';

const STATE_TONES: Record<OpenState['kind'], Tone> = {
  'always-open': 'success',
  open: 'success',
  'closing-soon': 'warning',
  'on-break': 'warning',
  closed: 'warning',
};

interface Props {
  pharmacy: Pharmacy;
  variant?: 'caption' | 'body';
}

export function OpenStateText({ pharmacy, variant = 'caption' }: Props): ReactElement {
  const now = useNow();
  const state = getOpenState(pharmacy, now);
  return (
    <Text variant={variant} weight="medium" color={STATE_TONES[state.kind]}>
      {formatOpenState(pharmacy, now, state)}
    </Text>
  );
}
