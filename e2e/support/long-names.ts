const FIRST_NAMES = [
  'Alexandria',
  'Maximilian',
  'Evangeline',
  'Christophe',
  'Wilhelmina',
  'Montgomery',
];
const SURNAMES = ['Featherstone-Okafor', 'Papadopoulos-Nguyen', 'Vandenberg-Williams'];

/** 18 distinct names of 30 characters. */
export const LONG_NAMES = SURNAMES.flatMap((surname) =>
  FIRST_NAMES.map((firstName) => `${firstName} ${surname}`),
);

/** 40 characters, which is the maximum. */
export const LONG_TEAM_NAME = 'Wollongong Wanderers Under 12 Girls Gold';
