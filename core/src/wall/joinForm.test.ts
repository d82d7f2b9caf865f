import { expect, test } from 'vitest';
import { joinForm, serverAddressSchema } from './joinForm.ts';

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
    joinCode: 'code',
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
