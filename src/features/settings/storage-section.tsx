import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';

import { Button } from '../../components/button';
import { requestConfirmation } from '../../components/dialogs';
import { showErrorNotice } from '../../components/notices';
import { useAsyncAction } from '../../components/use-async-action';
import { useLibrary } from '../../storage/library-context';
import type { StorageUsage } from '../../storage/storage-usage';
import { formatByteSize } from './format-byte-size';
import { SettingsSection, ValueRow } from './settings-section';

function formatSize(size: number | undefined): string {
  return size === undefined ? '…' : formatByteSize(size);
}

/** Measures when the screen gains focus and when `isBusy` becomes false. */
export function StorageSection({ isBusy }: { isBusy: boolean }): ReactElement {
  const library = useLibrary();
  const [usage, setUsage] = useState<StorageUsage>();

  useFocusEffect(
    useCallback(() => {
      if (isBusy) return;
      library
        .measureStorageUsage()
        .then(setUsage, (error) => showErrorNotice(error, 'Couldn’t measure the storage used.'));
    }, [library, isBusy]),
  );

  const deleteQuarantineAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete damaged files?',
      message: 'The app set these aside when it recovered from damaged data. Your designs don’t use them.',
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await library.deleteQuarantine();
    setUsage(await library.measureStorageUsage());
  }, 'Couldn’t delete the files.');

  const total = usage && usage.designs + usage.textures + usage.colors + usage.quarantine;
  const hasQuarantine = Boolean(usage?.quarantine);
  return (
    <SettingsSection title="Storage used">
      <ValueRow label="Designs and photos" value={formatSize(usage?.designs)} />
      <ValueRow label="My textures" value={formatSize(usage?.textures)} />
      <ValueRow label="Palettes and paint catalogs" value={formatSize(usage?.colors)} />
      {hasQuarantine && <ValueRow label="Damaged files" value={formatSize(usage?.quarantine)} />}
      <ValueRow label="Total" value={formatSize(total)} isTotal />
      {hasQuarantine && (
        <Button label="Delete damaged files" variant="danger" onPress={() => deleteQuarantineAction.run()} />
      )}
    </SettingsSection>
  );
}
