import type { ReactElement } from 'react';
import type { StackScreenProps } from '../../navigation/routes';
import { useList } from '../../store/collectionsStore';
import { DeletedListMessage } from './DeletedListMessage';
import { ListDetail } from './ListDetail';

export function ListDetailScreen({ route }: StackScreenProps<'ListDetail'>): ReactElement {
  const list = useList(route.params.listId);
  return list ? <ListDetail list={list} /> : <DeletedListMessage />;
}
