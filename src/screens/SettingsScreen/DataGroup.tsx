import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner, ListGroup, ListRow } from '@/components/ui';
import { useUser } from '@/context/AccountContext';
import { useColors } from '@/context/ThemeContext';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DeleteDataSheet } from './DeleteDataSheet';
import { useDataTransfer } from './useDataTransfer';

export function DataGroup(): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const { exportData, importData, isExporting, isImporting, importError } = useDataTransfer();
  const [openSheet, setOpenSheet] = useState<'deleteData' | 'deleteAccount' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const spinner = <ActivityIndicator color={useColors().accent.base} />;
  return (
    <>
      <ListGroup title="Your data">
        <ListRow
          icon="arrow-undo-outline"
          title="Recently deleted"
          subtitle="Restore a task or routine"
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
        <ListRow
          icon="share-outline"
          title="Export my data"
          subtitle="One file with everything"
          {...(isExporting ? { trailing: spinner } : { onPress: exportData })}
        />
        <ListRow
          icon="download-outline"
          title="Import"
          subtitle="Adds an export to what’s here"
          {...(isImporting ? { trailing: spinner } : { onPress: importData })}
        />
      </ListGroup>
      {importError !== undefined && <Banner icon="alert-circle" tone="danger" message={importError} />}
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
      {openSheet === 'deleteData' && <DeleteDataSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
