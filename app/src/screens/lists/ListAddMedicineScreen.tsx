import type { ReactElement } from 'react';
import type { StackScreenProps } from '../../navigation/routes';
import { useList } from '../../store/collectionsStore';
import { DeletedListMessage } from './DeletedListMessage';
import { MedicinePicker } from './MedicinePicker';

export function ListAddMedicineScreen({
  route,
}: StackScreenProps<'ListAddMedicine'>): ReactElement {
  const list = useList(route.params.listId);
  return list ? <MedicinePicker list={list} /> : <DeletedListMessage />;
}
