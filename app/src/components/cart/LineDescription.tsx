import type { PackDescription } from '@medunitsa/domain/contract/catalogue';
import type { ReactElement } from 'react';
import { joinWithDots } from '../../i18n/textFormat';
import { Text } from '../common/Text';
import { formatPackDescription } from '../medicines/packText';

interface Props {
  line: PackDescription & { manufacturer: string };
}

export function LineDescription({ line }: Props): ReactElement {
  return (
    <>
      <Text variant="cardTitle" weight="medium">
        {line.tradeName}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinWithDots(formatPackDescription(line), line.manufacturer)}
      </Text>
    </>
  );
}
