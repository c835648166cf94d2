import { useRef, useState } from 'react';

import { storeAssistAllowance, useAssistAllowance } from '@/features/plans/useAssistAllowance';
import { getUserMessage, NetworkError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { useSession } from '@/lib/session/SessionContext';
import { generateId } from '@/utils/generateId';
import { formatCount } from '@/utils/text';

/** Longer than the server waits for a model. */
const DRAFT_TIMEOUT_MS = 90_000;

export interface Drafting {
  /** Null when the user has no limit, or it is not known yet. */
  remainingCount: number | null;
  resetsOn: string | undefined;
  error: string | null;
  /** Resolves to null after a failure, which sets `error`. */
  requestDraft(body: Schemas['DraftRequest']): Promise<Schemas['DraftReply'] | null>;
}

export function useDrafting(): Drafting {
  const { api, queryClient } = useSession();
  const [error, setError] = useState<string | null>(null);
  // Repeating a request repeats its key, so a draft whose reply was lost is charged once.
  const keysByRequest = useRef(new Map<string, string>());
  const allowance = useAssistAllowance();

  async function requestDraft(
    body: Schemas['DraftRequest'],
  ): Promise<Schemas['DraftReply'] | null> {
    const request = JSON.stringify(body);
    const idempotencyKey = keysByRequest.current.get(request) ?? generateId();
    keysByRequest.current.set(request, idempotencyKey);
    setError(null);
    try {
      const options = { body, idempotencyKey, timeoutMs: DRAFT_TIMEOUT_MS };
      const reply = await api.request('post', '/assists/checklist', options);
      storeAssistAllowance(queryClient, reply.allowance);
      return reply;
    } catch (cause) {
      setError(
        cause instanceof NetworkError
          ? 'Drafting needs a connection. Try again, or write the list yourself.'
          : getUserMessage(cause),
      );
      return null;
    }
  }

  const remainingCount = allowance?.remainingCount ?? null;
  return { remainingCount, resetsOn: allowance?.resetsOn, error, requestDraft };
}

/** `19 assists left this month`. Empty for no limit, and for none left, which the button says. */
export function formatRemainingAssists(remainingCount: number | null): string {
  return remainingCount ? `${formatCount(remainingCount, 'assist')} left this month` : '';
}
