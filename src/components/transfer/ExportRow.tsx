import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ui';

import { ExportSheet } from './ExportSheet';

export function ExportRow({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow icon="share-outline" title={title} subtitle={subtitle} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ExportSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
