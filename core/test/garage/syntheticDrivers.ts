import {addDays} from '../../src/calendar';

// Made-up drivers, each a way that real driving departs from a straight line.

function seeded(seed) {
  let state = seed * 2654435761;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (state + 0.5) / 2 ** 32;
  };
}

const bell = random =>
  Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());

/** Each gives a day's distance as a multiple of the driver's ordinary day. */
const habits = {
  steady: () => () => 1,
  seasonal: random => {
    const [swing, phase] = [0.2 + 0.4 * random(), random()];
    return day => 1 + swing * Math.sin(2 * Math.PI * (day / 365 + phase));
  },
  'changing jobs': random => {
    let pace = 1;
    return () => {
      if (random() < 1 / 500) pace = Math.exp(0.35 * bell(random));
      return pace;
    };
  },
  'road trips': random => {
    let daysAway = 0;
    return () => {
      if (random() < 3 / 365) daysAway = 2 + Math.floor(5 * random());
      return daysAway-- > 0 ? 9 : 0.8;
    };
  },
  drifting: random => {
    let level = 0;
    return () => {
      level = 0.995 * level + 0.025 * bell(random);
      return Math.exp(level);
    };
  },
};

export const driverKinds = Object.keys(habits);

/** One to four years of readings, taken every 1 to 20 days or so. */
export function syntheticHistory(kind, seed) {
  const random = seeded(seed);
  const habit = habits[kind](random);
  const ordinaryDay = 20 + 30 * random();
  const chanceOfReading = 1 / (1 + 19 * random());
  const days = 365 * (1 + 3 * random());

  const points = [];
  let miles = 10_000;
  for (let day = 0; day < days; day++) {
    miles += habit(day) * ordinaryDay * -Math.log(random());
    if (random() < chanceOfReading) {
      points.push({day: addDays('2020-01-01', day), miles: Math.round(miles)});
    }
  }
  return points;
}
