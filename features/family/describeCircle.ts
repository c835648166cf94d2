import { formatCircleSize, type Circle } from '@/features/people/circles';
import type { Person } from '@/features/people/people';
import { joinDetails } from '@/utils/text';

/** `Your household · 2 of 6 seats`, or `5 people`. */
export function describeCircle(circle: Circle, people: readonly Person[]): string {
  return joinDetails(circle.isHousehold && 'Your household', formatCircleSize(circle, people));
}
