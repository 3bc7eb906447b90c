import { useEffect } from 'react';

import { showErrorNotice } from '../../components/notices';
import { recoverGalleryImage } from './gallery';
import { IMPORT_FAILURE_TITLE } from './import-failure';
import { startIntake, useStartIntake, type IntakeActions } from './use-start-intake';

const INTAKE_ROUTE = '/intake';

/** Starts a design from a photo. On mount it also resumes a gallery pick that Android interrupted. */
export function useStartDesign(): IntakeActions {
  useEffect(() => {
    recoverGalleryImage().then(
      (result) => result && startIntake(INTAKE_ROUTE, result),
      (error: unknown) => showErrorNotice(error, IMPORT_FAILURE_TITLE),
    );
  }, []);
  return useStartIntake(INTAKE_ROUTE);
}
