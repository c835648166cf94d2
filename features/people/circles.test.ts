import { chooseLeastUsedColor, formatCircleSize, formatPeople, sortCircles } from './circles';
import { buildCircle, buildPerson } from './testSupport/factories';

test('the user’s own household sorts before other households and circles', () => {
  const circles = [
    buildCircle({ id: 'carpool' }),
    buildCircle({ id: 'parents', isHousehold: true, ownerId: 'ruth' }),
    buildCircle({ id: 'own', isHousehold: true, createdAt: '2027-03-05T12:00:00Z' }),
  ];

  expect(sortCircles(circles, 'dana').map(({ id }) => id)).toEqual(['own', 'parents', 'carpool']);
});

test('a household’s size counts only account holders', () => {
  const people = [buildPerson(), buildPerson({ hasAccount: false })];

  expect(formatCircleSize(buildCircle({ isHousehold: true }), people)).toBe('1 of 6 seats');
});

test('a new person gets the first unused color', () => {
  expect(chooseLeastUsedColor([{ color: 'green' }, { color: 'pink' }])).toBe('blue');
});

test('a long list of people is shortened', () => {
  const people = ['Dana', 'Sam', 'Priya', 'Alex', 'Kim'].map((name) =>
    buildPerson({ name, isMe: name === 'Dana' }),
  );

  expect(formatPeople(people)).toBe('You, Sam, Priya and 2 others');
});
