import type { Api } from '@/lib/api/createApi';
import { useSession } from '@/lib/session/SessionContext';

type RunOnlineCommand = <Reply>(sendRequest: (api: Api) => Promise<Reply>) => Promise<Reply>;

/** Runs a command that is never queued, and resolves once the replica shows its result. */
export function useOnlineCommand(): RunOnlineCommand {
  const { api, sync } = useSession();
  return async (sendRequest) => {
    // The command can name a circle or a person that is still in the outbox.
    if (sync.status.getState().pendingEntries.length > 0) await sync.synchronize();
    const reply = await sendRequest(api);
    await sync.synchronize();
    return reply;
  };
}
