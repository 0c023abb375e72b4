import type { ReactElement } from 'react';
import type { StackScreenProps } from '../../navigation/routes';
import { useList } from '../../store/collectionsStore';
import { DeletedListMessage } from './DeletedListMessage';
import { ListResults } from './ListResults';

export function ListResultsScreen({ route }: StackScreenProps<'ListResults'>): ReactElement {
  const list = useList(route.params.listId);
  return list ? <ListResults list={list} /> : <DeletedListMessage />;
}
