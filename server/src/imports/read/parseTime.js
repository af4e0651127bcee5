const TIME = /^(\d{4}-\d\d-\d\d)[T ]([\d:.]+) ?([+-]\d\d:?\d\d)?/;

/** Unix milliseconds of a time as servers write it, where no zone means UTC. A number is taken as it is. */
export function parseTime(given) {
  const [, day, clock, zone = 'Z'] = TIME.exec(given) ?? [];
  return day ? Date.parse(`${day}T${clock}${zone}`) : Number(given);
}
