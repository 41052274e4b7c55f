import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ExportRow } from '@/components/transfer/ExportRow';
import { ListGroup, ListRow } from '@/components/ui';
import { useUser } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DeleteDataSheet } from './DeleteDataSheet';
import { ImportSheet } from './import/ImportSheet';

export function DataGroup(): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const { files } = useServices();
  const showToast = useShowToast();
  const pickMutation = useMutation({
    mutationKey: ['pickFile'],
    mutationFn: () => files.pickFile(),
    onError: () => showToast({ message: 'Couldn’t open that file. Please try again.' }),
  });
  const [openSheet, setOpenSheet] = useState<'deleteData' | 'deleteAccount' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ListGroup
        title="Your data"
        footer="An export leaves out drafts, a running timer, your appearance and calendar choices, and Recently deleted. Insights are in the file, but can’t be imported."
      >
        <ListRow
          icon="arrow-undo-outline"
          title="Recently deleted"
          subtitle="Restore a task or routine"
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
        <ExportRow title="Export my data" subtitle="Plans, history and settings" />
        <ListRow
          icon="download-outline"
          title="Import"
          subtitle="Adds an export to what’s here"
          onPress={() => pickMutation.mutate()}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete data"
          onPress={() => setOpenSheet('deleteData')}
        />
        {user && (
          <ListRow
            icon="person-remove-outline"
            tone="danger"
            title="Delete account"
            onPress={() => setOpenSheet('deleteAccount')}
          />
        )}
      </ListGroup>
      {pickMutation.data && <ImportSheet file={pickMutation.data} onClose={pickMutation.reset} />}
      {openSheet === 'deleteData' && <DeleteDataSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
