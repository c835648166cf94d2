import { useImportProgress } from '@/features/calendars/import/importProgress';
import { useInstallationId } from '@/features/calendars/import/useInstallationId';
import { usePeople } from '@/features/people/usePeople';
import { useNow } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useRow } from '@/lib/sync/hooks';

import type { SourceContext } from './describeSource';
import type { Source } from './sourceAppearance';

export function useSourceContext(source: Source): SourceContext {
  const installationId = useInstallationId();
  const boundId = useRow('calendarConnection', source.id)?.installationId;
  return {
    userId: useSession().userId,
    people: usePeople(),
    circle: useRow('circle', source.scopeId),
    isOnOtherPhone: Boolean(boundId && installationId) && boundId !== installationId,
    importProgress: useImportProgress(source.id),
    now: useNow(),
  };
}
