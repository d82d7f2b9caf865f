import { expect, test } from 'vitest';
import { joinForm, serverAddressSchema } from './joinForm.ts';
import { joinLink, parseJoinLink } from './wire/team.ts';

test.each([
  [' pit.example.com/ ', 'https://pit.example.com'],
  ['Https://pit.example.com:8443', 'https://pit.example.com:8443'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['laptop.local:3000', 'http://laptop.local:3000'],
  ['24.example.com', 'https://24.example.com'],
  ['ftp://pit.example.com', undefined],
  ['my server', undefined],
  ['', undefined],
])('the address "%s" is taken as %s', (typed, address) => {
  expect(serverAddressSchema.safeParse(typed).data).toBe(address);
});

test('a pasted crew link names the server and the team, and half of one is refused', () => {
  const token = 'a-b_'.repeat(8);
  const form = {
    isNewTeam: false,
    carNumber: ' 7 ',
    joinLink: 'https://pit.example.com/join#code',
    crewLink: ` https://pit.example.com/wall#${token}\n`,
  };
  expect(joinForm.parse(form)).toEqual({
    serverUrl: 'https://pit.example.com',
    join: { joinCode: 'code', carNumber: '7', team: { crewToken: token } },
  });
  expect(joinForm.safeParse({ ...form, crewLink: form.crewLink.slice(0, -5) }).error.issues).toMatchObject([
    { path: ['crewLink'], message: 'Paste the whole crew link.' },
  ]);
});

test.each([
  [joinLink('https://pit.example.com', 'green flag #1 & 50%'), 'https://pit.example.com', 'green flag #1 & 50%'],
  [' http://192.168.1.20:3000/join/?from=chat#100%-paddock\n', 'http://192.168.1.20:3000', '100%-paddock'],
])('the join link %s names its server and code', (link, serverUrl, joinCode) => {
  expect(parseJoinLink(link)).toEqual({ serverUrl, joinCode });
});

test.each([
  'https://pit.example.com/join#',
  'https://pit.example.com@other.example/join#code',
  'javascript:/join#code',
])('%s is no join link', (link) => expect(parseJoinLink(link)).toBeUndefined());

test('a crew’s token never goes to another server than its own', () => {
  const links = { joinLink: 'https://one.example/join#code', crewLink: `https://two.example/wall#${'a'.repeat(32)}` };
  expect(joinForm.safeParse({ isNewTeam: false, carNumber: '7', ...links }).error.issues).toMatchObject([
    { path: ['crewLink'], message: expect.stringContaining('another server') },
  ]);
});
