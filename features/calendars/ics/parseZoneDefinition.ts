import { expandRule } from './expandRule';
import { createPropertyParser, getText } from './parseProperties';
import { parseRule, type Rule } from './parseRule';
import { type DateValue, parseDateValues, parseUtcOffset } from './parseValues';
import type { Component } from './readComponents';
import type { RuleCache } from './ruleCache';
import type { TimeZone } from './timeZone';
import { createDay, DAY_MS, getDay, getYear } from './wallTime';

/** A STANDARD or DAYLIGHT component. Its onsets are wall times at `offsetFrom`. */
type Observance = { offsetFrom: number; offsetTo: number; onsets: number[]; rule?: Rule };
type Transition = { instant: number; offsetFrom: number; offsetTo: number };

const MAX_ONSETS_PER_RULE = 12;

const parseObservanceProperties = createPropertyParser([
  'DTSTART',
  'TZOFFSETFROM',
  'TZOFFSETTO',
  'RRULE',
  'RDATE',
]);

/**
 * Returns the zone that a VTIMEZONE defines, or undefined when it has no valid observance.
 * Transitions are computed only around the years in use: Outlook's rules start in 1601.
 */
export function parseZoneDefinition(component: Component, cache: RuleCache): TimeZone | undefined {
  const observances = component.children.flatMap((child) => parseObservance(child) ?? []);
  if (observances.length === 0) return undefined;
  const transitionsByYear = new Map<number, Transition[]>();

  function getOffset(instant: number): number {
    const year = getYear(getDay(instant));
    let transitions = transitionsByYear.get(year);
    if (!transitions) {
      transitions = observances
        .flatMap((observance) => listTransitions(observance, year, cache))
        .sort((left, right) => left.instant - right.instant);
      transitionsByYear.set(year, transitions);
    }

    let offset = transitions[0]?.offsetFrom ?? 0;
    for (const transition of transitions) {
      if (transition.instant <= instant) offset = transition.offsetTo;
    }
    return offset;
  }

  return { getOffset };
}

function parseObservance(component: Component): Observance | undefined {
  const properties = parseObservanceProperties(component.content);
  const [start] = parseDateValues(properties.dtstart);
  const offsetTo = parseUtcOffset(getText(properties, 'tzoffsetto'));
  if (!start || offsetTo === undefined) return undefined;

  const offsetFrom = parseUtcOffset(getText(properties, 'tzoffsetfrom')) ?? offsetTo;
  const values = [start, ...parseDateValues(properties.rdate)];
  return {
    offsetFrom,
    offsetTo,
    onsets: values.map((value) => getOnsetWallTime(value, offsetFrom)),
    rule: parseRule(getText(properties, 'rrule'), start),
  };
}

function getOnsetWallTime(value: DateValue, offsetFrom: number): number {
  return value.tzid === 'UTC' ? value.wallTime + offsetFrom : value.wallTime;
}

/** Returns the listed onsets, and the rule's onsets around `year` or around the rule's end. */
function listTransitions(observance: Observance, year: number, cache: RuleCache): Transition[] {
  const { offsetFrom, offsetTo, onsets, rule } = observance;
  const ruleOnsets: number[] = [];

  if (rule) {
    const until = rule.until ? getOnsetWallTime(rule.until, offsetFrom) : Infinity;
    const lastYear = rule.until ? Math.min(year, getYear(getDay(until))) : year;
    const first = createDay(lastYear - 1, 1, 1) * DAY_MS;
    const last = createDay(lastYear + 1, 1, 2) * DAY_MS;
    for (const onset of expandRule(rule, { first, last, until }, cache)) {
      ruleOnsets.push(onset);
      if (ruleOnsets.length === MAX_ONSETS_PER_RULE) break;
    }
  }
  return [...onsets, ...ruleOnsets].map((onset) => ({
    instant: onset - offsetFrom,
    offsetFrom,
    offsetTo,
  }));
}
