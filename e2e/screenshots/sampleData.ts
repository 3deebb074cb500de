import { getPositionAtDistance, TOMORROW, type TestData } from '@/test/api/testData';

export const LONG_MOSQUE_NAME =
  'Central Jamia Masjid and Islamic Education Centre of the West Midlands';

/** Creates a Friday timetable at one mosque, and a user with 2 spots at its first Jumu'ah. */
export const createFriday = async (data: TestData, name = 'Masjid an-Noor') => {
  const user = await data.createUser({ displayName: 'Maryam Hassan' });
  const mosque = await data.createMosque({ name, ...getPositionAtDistance(20) });
  const jumuah = await data.createSession({ mosque, capacity: 300, note: 'English khutbah' });
  const secondJumuah = await data.createSession({ mosque, localTime: '14:15', capacity: 80 });
  const asr = await data.createSession({ mosque, prayer: 'asr', localTime: '15:00', capacity: 18 });
  const maghrib = await data.createSession({
    mosque,
    prayer: 'maghrib',
    localTime: '16:27',
    capacity: 60,
  });
  const isha = await data.createSession({
    mosque,
    prayer: 'isha',
    localTime: '19:30',
    capacity: 5,
  });
  const fajr = await data.createSession({
    mosque,
    prayer: 'fajr',
    date: TOMORROW,
    localTime: '07:00',
  });
  await data.bookSpots(asr, 15);
  await data.bookSpots(maghrib, 20);
  await data.bookSpots(isha, 5);
  const reservation = await data.reserve(user, jumuah, 2, 'Maryam and Yusuf');
  return { user, mosque, reservation, jumuah, secondJumuah, asr, maghrib, isha, fajr };
};

const NEIGHBORS = [
  {
    name: 'Riverside Islamic Centre',
    area: 'Digbeth',
    distanceM: 1300,
    localTime: '13:15',
    capacity: 8,
  },
  {
    name: 'Masjid as-Salam',
    area: 'Sparkhill',
    distanceM: 2700,
    localTime: '13:00',
    capacity: 120,
  },
  { name: 'Park Road Mosque', area: 'Moseley', distanceM: 3200, localTime: '13:30', capacity: 210 },
  { name: LONG_MOSQUE_NAME, area: 'Aston', distanceM: 4100, localTime: '13:45', capacity: 950 },
];

export const createNeighboringMosques = async (data: TestData) => {
  for (const { name, area, distanceM, ...sessionFields } of NEIGHBORS) {
    const mosque = await data.createMosque({ name, area, ...getPositionAtDistance(distanceM) });
    await data.createSession({ mosque, ...sessionFields });
  }
};
