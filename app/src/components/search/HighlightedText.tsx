import type { TextRange } from '@medunitsa/domain/contract/suggestions';
import { Fragment, type ReactElement } from 'react';
import type { PaletteColor, TextVariant } from '../../theme';
import { Text } from '../common/Text';

interface Props {
  text: string;
  /** Ascending and not overlapping. */
  ranges: readonly TextRange[];
  variant: TextVariant;
  color?: PaletteColor;
}

export function HighlightedText({ text, ranges, variant, color }: Props): ReactElement {
  return (
    <Text variant={variant} weight="regular" color={color}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end, start)}
          <Text testID="matched-text" variant={variant} weight="semibold" color="brand">
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end)}
    </Text>
  );
}
