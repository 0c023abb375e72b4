import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from '../../components/common/Icon';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';

export function FactRow({ icon, children }: { icon: IconName; children: ReactNode }): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} size={18} color="textSecondary" />
      <Column fills>{children}</Column>
    </Row>
  );
}
