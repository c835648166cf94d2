import ICAL from 'ical.js';

export type Property = {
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
  const linePattern = new RegExp(`\\n(?:${names.join('|')})[;:][^\\n]*`, 'gi');

  return function parseProperties(content) {
    const properties: Properties = {};
    for (const match of content.match(linePattern) ?? []) {
      const line = match.slice(1).replace(UNQUOTED_TZID_PATTERN, ';TZID="$1"');
      try {
        const [name, parameters, type, value] = ICAL.parse.property(line, DESIGN_SET);
        (properties[name] ??= []).push({ parameters, type, value: value.trim() });
      } catch {
        continue;
      }
    }
    return properties;
  };
}

export function getText(properties: Properties, name: string): string {
  return properties[name]?.[0]?.value ?? '';
}
