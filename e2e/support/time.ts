export const TIME_ZONE = 'America/New_York';

/** Every test starts on Tuesday, March 9, at 09:41 in `TIME_ZONE`. */
export const START_TIME = new Date('2027-03-09T09:41:00-05:00');
