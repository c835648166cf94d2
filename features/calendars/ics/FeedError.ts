const MESSAGES = {
  empty_body: 'text is empty',
  html_page: 'text is an HTML document',
  not_a_calendar: 'text has no BEGIN:VCALENDAR line',
  truncated: 'text has no closing END:VCALENDAR line',
  too_many_occurrences: 'the window contains more than maxOccurrenceCount occurrences',
};

export type FeedErrorCode = keyof typeof MESSAGES;

/** A feed that cannot be imported. Callers choose the user's message by `code`. */
export class FeedError extends Error {
  readonly code: FeedErrorCode;

  constructor(code: FeedErrorCode) {
    super(`Feed rejected (${code}): ${MESSAGES[code]}`);
    this.name = 'FeedError';
    this.code = code;
  }
}
