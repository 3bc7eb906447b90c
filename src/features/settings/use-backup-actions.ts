import { useState } from 'react';

import { requestChoice } from '../../components/dialogs';
import { showNotice } from '../../components/notices';
import { useAsyncAction } from '../../components/use-async-action';
import { UserFacingError } from '../../core/user-facing-error';
import { usePlatform } from '../../platform/platform-context';
import type { BackupProgress, ProgressListener } from '../../storage/backup/backup-items';
import { useLibrary } from '../../storage/library-context';
import { describeBackup, describeRestore } from './backup-messages';
import type { TaskProgress } from './progress-dialog';

interface BackupActions {
  readonly createBackup: () => void;
  readonly restoreBackup: () => void;
  readonly progress: TaskProgress | null;
}

interface TaskLabels {
  readonly writing: string;
  readonly success: string;
  readonly failure: string;
}

const BACKUP_LABELS: TaskLabels = {
  writing: 'Backing up',
  success: 'Backup saved',
  failure: 'No backup was saved',
};
const RESTORE_LABELS: TaskLabels = {
  writing: 'Restoring',
  success: 'Restore finished',
  failure: 'Nothing was restored',
};

function getPhaseLabel(phase: BackupProgress['phase'], { writing }: TaskLabels): string {
  return { writing, verifying: 'Checking the backup', comparing: 'Finding what’s new' }[phase];
}

function showOutcome(title: string, message: string): void {
  void requestChoice({ title, message, choices: [{ label: 'OK', value: true, variant: 'primary' }] });
}

export function useBackupActions(): BackupActions {
  const platform = usePlatform();
  const library = useLibrary();
  const [label, setLabel] = useState<string | null>(null);
  const [percent, setPercent] = useState(0);

  /** `task` resolves to its success message. */
  async function runWithProgress(
    labels: TaskLabels,
    task: (onProgress: ProgressListener) => Promise<string>,
  ): Promise<void> {
    try {
      const message = await task(({ phase, fraction }) => {
        setLabel(getPhaseLabel(phase, labels));
        setPercent(Math.floor(fraction * 100));
      });
      showOutcome(labels.success, message);
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      showOutcome(labels.failure, error.message);
    } finally {
      setLabel(null);
    }
  }

  async function createBackup(): Promise<void> {
    const lists = [library.designs, library.palettes, library.userTextures, library.catalogs];
    if (lists.every((list) => list.getItems().length === 0)) {
      showNotice('Nothing to back up yet. Save a design first.');
      return;
    }
    const directory = await platform.pickDirectory();
    if (!directory) return;
    await runWithProgress(BACKUP_LABELS, (onProgress) =>
      library.createBackup(directory, onProgress).then(describeBackup),
    );
  }

  async function restoreBackup(): Promise<void> {
    const file = await platform.pickFile();
    if (!file) return;
    await runWithProgress(RESTORE_LABELS, (onProgress) =>
      library.restoreBackup(file.uri, onProgress).then(describeRestore),
    ).finally(() => platform.deleteTemporaryUri(file.uri));
  }

  // One guard covers both actions, so they never overlap.
  const { run } = useAsyncAction(
    (action: () => Promise<void>) => action(),
    'Couldn’t use that file or folder. Try another.',
  );
  return {
    createBackup: () => void run(createBackup),
    restoreBackup: () => void run(restoreBackup),
    progress: label === null ? null : { label, percent },
  };
}
