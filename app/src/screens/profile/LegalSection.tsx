import type { ReactElement } from 'react';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';

interface Props {
  heading: string;
  paragraphs: readonly string[];
}

export function LegalSection({ heading, paragraphs }: Props): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="header">
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
