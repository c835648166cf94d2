interface LinkProvider {
  name: string;
  steps: string[];
  /** Matches the URLs of the provider's web pages, which are not feeds. */
  webPagePattern: RegExp;
  webPageMessage: string;
}

export const LINK_PROVIDERS: LinkProvider[] = [
  {
    name: 'Google',
    steps: [
      'On a computer, open Google Calendar. Its phone app doesn’t show the link.',
      'In the calendar’s menu, choose Settings and sharing, then Integrate calendar.',
      'Copy “Secret address in iCal format”.',
    ],
    webPagePattern: /^https:\/\/calendar\.google\.com\/(?!calendar\/ical\/)/,
    webPageMessage:
      'That’s Google Calendar’s web page. In the calendar’s settings, copy “Secret address in iCal format” instead.',
  },
  {
    name: 'iCloud',
    steps: [
      'In Apple’s Calendar app, tap Calendars, then the info button beside the calendar.',
      'Turn on Public Calendar. Anyone with the link can then read it.',
      'Tap Share Link, then Copy.',
    ],
    webPagePattern: /^https:\/\/(www\.)?icloud\.com\//,
    webPageMessage:
      'That’s iCloud’s web page. Turn on Public Calendar and copy the link that starts with webcal instead.',
  },
  {
    name: 'Outlook',
    steps: [
      'Open Outlook in a browser and go to Settings, Calendar, Shared calendars.',
      'Under Publish a calendar, choose the calendar and a level that shows titles, then Publish.',
      'Copy the ICS link, not the HTML one.',
    ],
    webPagePattern: /^https:\/\/outlook\.(live|office|office365)\.com\/(?!.*\.ics(\?|$))/i,
    webPageMessage:
      'That’s Outlook’s web page. Under Publish a calendar, copy the ICS link instead.',
  },
];

/** `url` must be normalized. */
export function findWebPageProvider(url: string): LinkProvider | undefined {
  return LINK_PROVIDERS.find(({ webPagePattern }) => webPagePattern.test(url));
}
