import ICAL from 'ical.js';

import { memoize } from './memoize';

export type Property = {
  /** In lower case. */
  name: string;
  parameters: { tzid?: string; range?: string };
  /** The VALUE parameter in lower case, or the property's default type. */
  type: string;
  value: string;
};

/** The parsed lines of one component, by lower-case property name. */
export type Properties = Partial<Record<string, Property[]>>;

const TEXT_PROPERTY = { defaultType: 'text' };

// ical.js decodes only text here. Its other decoders trust VALUE, which feeds omit or get wrong.
const DESIGN_SET = {
  ...ICAL.design.icalendar,
  value: { text: ICAL.design.icalendar.value.text },
  property: {
    uid: TEXT_PROPERTY,
    summary: TEXT_PROPERTY,
    location: TEXT_PROPERTY,
    tzid: TEXT_PROPERTY,
    name: TEXT_PROPERTY,
    'x-wr-calname': TEXT_PROPERTY,
    'x-wr-timezone': TEXT_PROPERTY,
  },
};

// Outlook omits the quotes in TZID=(UTC-05:00) Eastern Time (US & Canada):20270301T090000.
const UNQUOTED_TZID_PATTERN = /;TZID=([^":;]*\d:\d\d[^":;]*)(?=[:;])/i;

/** Returns a parser that reads the properties in `names` and skips malformed lines. */
export function createPropertyParser(names: string[]): (content: string) => Properties {
  const linePattern = new RegExp(`\\n(?:${names.join('|')})[;:][^\\r\\n]*`, 'gi');
  // Titles, locations and statuses repeat throughout a feed.
  const parseRepeatedLine = memoize(parseLine);

  return function parseProperties(content) {
    const properties: Properties = {};
    for (const line of content.match(linePattern) ?? []) {
      const property = parseRepeatedLine(line);
      if (property) (properties[property.name] ??= []).push(property);
    }
    return properties;
  };
}

function parseLine(line: string): Property | undefined {
  const hasSecondColon = line.indexOf(':') !== line.lastIndexOf(':');
  const quotedLine = hasSecondColon ? line.replace(UNQUOTED_TZID_PATTERN, ';TZID="$1"') : line;
  try {
    const [name, parameters, type, value] = ICAL.parse.property(quotedLine.trim(), DESIGN_SET);
    return { name, parameters, type, value: value.trim() };
  } catch {
    return undefined;
  }
}

export function getText(properties: Properties, name: string): string {
  return properties[name]?.[0]?.value ?? '';
}
