import { expect, it } from 'vitest';
import { initialsOf } from '../initials';
import { routeOfLink } from '../links';
import { dayLabel, listTime } from '../time';

const now = new Date(2027, 0, 14, 0, 30).getTime();

it.each([
  [new Date(2027, 0, 14, 0, 5), '00:05', 'Today'],
  [new Date(2027, 0, 13, 23, 59), 'Yesterday', 'Yesterday'],
  [new Date(2027, 0, 8), 'Fri', 'Friday'],
  [new Date(2027, 0, 7), '7 Jan', '7 Jan'],
  [new Date(2026, 11, 1), '1 Dec 2026', '1 Dec 2026'],
])('names %s by the calendar', (at, inList, asDay) => {
  expect([listTime(+at, now), dayLabel(+at, now)]).toEqual([inList, asDay]);
});

it.each([
  ['ana de la silva', 'AS'],
  ['李明', '李'],
  ['𠮷田', '𠮷'],
  [' ', ''],
])('takes the initials of "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

it.each([
  ['https://campus.example/join/AB12?x=1', '/join/AB12?x=1'],
  ['campus://join/AB12', '/join/AB12'],
  ['campus:///join/AB12', '/join/AB12'],
  ['exp://192.168.1.4:8081/--/join/AB12', '/join/AB12'],
  ['exp://192.168.1.4:8081', '/'],
  ['https://campus.example//elsewhere.example', '/elsewhere.example'],
])('finds the route of %s', (url, route) => {
  expect(routeOfLink(url)).toBe(route);
});
